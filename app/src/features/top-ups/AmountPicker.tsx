import { useLingui } from '@lingui/react/macro';
import { topUpAmountsCents, type TopUpAmountCents } from '@telecom/contract/features/top-ups/rules';
import { formatEuros } from '@telecom/contract/money';
import { StyleSheet } from 'react-native';

import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useRadios } from '../../ui/use-radios';

interface Props {
  value: TopUpAmountCents;
  onChange: (amountCents: TopUpAmountCents) => void;
}

export function AmountPicker({ value, onChange }: Props) {
  const { t } = useLingui();
  const colors = useColors();
  const radio = useRadios(topUpAmountsCents, value, onChange);
  const chosen = { backgroundColor: colors.accentSoft, borderColor: colors.accent };
  return (
    <Stack row wrap gap="sm" role="radiogroup" aria-label={t`Amount`}>
      {topUpAmountsCents.map((cents, index) => (
        <Touchable
          key={cents}
          {...radio(index)}
          style={[styles.amount, cents === value ? chosen : { borderColor: colors.line }]}
        >
          <Text variant="heading" tone={cents === value ? 'accent' : 'ink'} align="center">
            {formatEuros(cents)}
          </Text>
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  amount: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
