import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@telecom/contract/phone';
import Link2 from 'lucide-react-native/icons/link-2';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Stack } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { chooseLine, useChosenLineId } from './chosen-line';
import { useSimLinks } from './queries';

/** One line of the same height with any number of SIMs, so Home does not jump as they load. */
export function SimSwitcher() {
  const { t } = useLingui();
  const navigation = useNavigation();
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
          choices={links.map(({ lineId, number }) => ({
            value: lineId,
            label: formatPhone(number),
          }))}
          value={chosenLineId}
          onChange={chooseLine}
        />
      </Stack>
      <IconButton {...manage} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { marginBottom: -space.xs },
  alone: { marginLeft: -space.md },
  chips: { flexShrink: 1 },
});
