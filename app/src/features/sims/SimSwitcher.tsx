import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { SimLink } from '@telecom/contract/features/sims/schemas';
import { formatPhone } from '@telecom/contract/phone';
import Link2 from 'lucide-react-native/icons/link-2';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Stack } from '../../ui/Stack';
import { space, useIsWide } from '../../ui/theme';
import { chooseLine, useChosenLineId } from './chosen-line';
import { useSimLinks } from './queries';

/** One line of the same height with any number of SIMs, so Home does not jump as they load. */
export function SimSwitcher() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { data: links = [] } = useSimLinks();
  const chosenLineId = useChosenLineId();
  const manage = {
    label: t`Linked SIMs`,
    icon: Link2,
    onPress: () => navigation.navigate('LinkedSims'),
  };

  if (links.length < 2) {
    return (
      <Stack row style={[styles.line, styles.alone]}>
        <Button variant="quiet" {...manage} />
      </Stack>
    );
  }
  return (
    <Stack row gap="lg" style={styles.line}>
      <Stack style={styles.chips}>
        <Chips
          scrolls
          label={t`SIM to show`}
          choices={choicesOf(links, isWide)}
          value={chosenLineId}
          onChange={chooseLine}
        />
      </Stack>
      <IconButton {...manage} />
    </Stack>
  );
}

/** A phone has room for two whole numbers. Three show their last digits, if those tell them apart. */
function choicesOf(links: SimLink[], isWide: boolean) {
  const whole = links.map(({ lineId, number }) => ({ value: lineId, label: formatPhone(number) }));
  const short = whole.map(({ value, label }) => ({ value, label: `…${label.slice(-4)}` }));
  const areDistinct = new Set(short.map(({ label }) => label)).size === links.length;
  return !isWide && links.length > 2 && areDistinct ? short : whole;
}

const styles = StyleSheet.create({
  line: { marginBottom: -space.xs },
  alone: { marginLeft: -space.md },
  chips: { flexShrink: 1 },
});
