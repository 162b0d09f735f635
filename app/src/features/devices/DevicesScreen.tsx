import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { payStatuses } from '@telecom/contract/features/devices/rules';
import type { Device } from '@telecom/contract/features/devices/schemas';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { StyleSheet } from 'react-native';

import { pagedQuery } from '../../api/queries';
import type { ScreenProps } from '../../navigation/screen';
import { Chips } from '../../ui/Chips';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { describeLine } from '../holders/describe';
import { DeviceRow, payStatusLooks } from './DeviceRow';

export function DevicesScreen({ route, navigation }: ScreenProps<'Devices'>) {
  const { t } = useLingui();
  const payStatus = payStatuses.find((status) => status === route.params?.payStatus);
  const query = useInfiniteQuery(pagedQuery('listDevices', { query: { payStatus } }));

  const empty = (
    <Message
      icon={TabletSmartphone}
      title={t`No devices`}
      text={
        payStatus
          ? t`None has this payment status.`
          : t`Phones and other devices bought from us appear here.`
      }
    />
  );

  return (
    <Screen fixed refreshable title={t`Devices`}>
      <Chips
        scrolls
        label={t`Payment status`}
        choices={[
          { value: undefined, label: t`Any status` },
          ...payStatuses.map((value) => ({ value, label: t(payStatusLooks[value].label) })),
        ]}
        value={payStatus}
        onChange={(chosen) => navigation.setParams({ payStatus: chosen })}
      />
      <PagedList key={payStatus} ruled query={query} empty={empty}>
        {(device) => <DeviceRow device={device} line={<LinkedLine {...device} />} />}
      </PagedList>
    </Screen>
  );
}

function LinkedLine({ lineId, lineNumber, holderName }: Device) {
  const { t } = useLingui();
  const navigation = useNavigation();
  if (!lineId || !lineNumber) return <Text variant="caption" tone="muted">{t`No line`}</Text>;
  return (
    <Touchable onPress={() => navigation.navigate('Line', { lineId })} style={styles.line}>
      <Text variant="strong" tone="accent">
        {describeLine(lineNumber, holderName)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    justifyContent: 'center',
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.section,
  },
});
