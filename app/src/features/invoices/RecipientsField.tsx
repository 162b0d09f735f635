import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { MAX_RECIPIENTS } from '@telecom/contract/features/invoices/rules';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { apiQuery } from '../../api/queries';
import { IconButton } from '../../ui/Button';
import { Input } from '../../ui/form/Input';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { Recipients } from './use-recipients';

/** Enter adds the address that is being typed, and submits when there is none. */
export function RecipientsField({
  recipients,
  onSubmit,
}: {
  recipients: Recipients;
  onSubmit: () => void;
}) {
  const { t } = useLingui();
  const { addresses, draft, error, type, add, remove, finish } = recipients;
  const { data } = useQuery(apiQuery('listRecentRecipients'));
  const recent = (data?.items ?? [])
    .map(({ address }) => address)
    .filter((address) => !addresses.includes(address));

  return (
    <>
      <Input
        autoFocus
        label={t`Recipients`}
        hint={t`Type or paste up to ${MAX_RECIPIENTS} e-mail addresses.`}
        error={error}
        inputMode="email"
        autoComplete="email"
        maxLength={4000}
        value={draft}
        onChangeText={type}
        blurOnSubmit={false}
        enterKeyHint={draft ? 'next' : 'send'}
        onSubmitEditing={draft ? finish : onSubmit}
        trailing={
          draft !== '' && <IconButton label={t`Add this address`} icon={Plus} onPress={finish} />
        }
      />
      {addresses.length > 0 && <AddressPills areChosen addresses={addresses} onPress={remove} />}
      {recent.length > 0 && addresses.length < MAX_RECIPIENTS && (
        <Stack gap="sm">
          <Text variant="label" tone="muted">{t`Recent recipients`}</Text>
          <AddressPills addresses={recent} onPress={add} />
        </Stack>
      )}
    </>
  );
}

interface PillsProps {
  addresses: string[];
  areChosen?: boolean;
  onPress: (address: string) => void;
}

function AddressPills({ addresses, areChosen, onPress }: PillsProps) {
  const { t } = useLingui();
  const colors = useColors();
  const look = areChosen
    ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
    : { borderColor: colors.line };

  return (
    <Stack row wrap gap="sm">
      {addresses.map((address) => (
        <Touchable
          key={address}
          aria-label={areChosen ? t`Remove ${address}` : t`Add ${address}`}
          onPress={() => onPress(address)}
          style={[styles.pill, look]}
        >
          <Stack style={styles.address}>
            <Text variant="label" tone={areChosen ? 'accent' : 'ink'}>
              {address}
            </Text>
          </Stack>
          <Icon icon={areChosen ? X : Plus} tone="accent" size={16} />
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  address: { flexShrink: 1, paddingVertical: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
