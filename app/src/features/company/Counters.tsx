import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { CompanyCounters } from '@telecom/contract/features/company/schemas';
import type { LineKind } from '@telecom/contract/features/lines/rules';
import { formatEuros } from '@telecom/contract/money';
import { formatCount } from '@telecom/contract/quantity';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from '../../ui/Icon';
import { useIsCramped } from '../../ui/pane';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, useIsWide } from '../../ui/theme';
import { Tile } from '../../ui/Tile';

export function Counters({ counters }: { counters: CompanyCounters }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const openLines = (kind: LineKind) =>
    navigation.navigate('Tabs', { screen: 'Lines', params: { kind } });
  const openUnpaid = () =>
    navigation.navigate('Tabs', { screen: 'Invoices', params: { status: 'unpaid' } });

  return (
    <Stack row wrap gap="lg" align="stretch">
      <Counter
        label={t`Mobile lines`}
        count={counters.mobileLines}
        onPress={() => openLines('mobile')}
      />
      <Counter
        label={t`Fixed lines`}
        count={counters.fixedLines}
        onPress={() => openLines('fixed')}
      />
      <Counter label={t`Unpaid invoices`} count={counters.unpaidInvoices} onPress={openUnpaid}>
        {counters.unpaidInvoices > 0 && <AmountDue {...counters} />}
      </Counter>
      <Counter
        label={t`Open requests`}
        count={counters.openRequests}
        onPress={() => navigation.navigate('FixedLineRequests')}
      />
    </Stack>
  );
}

interface CounterProps {
  label: string;
  count: number;
  onPress: () => void;
  children?: ReactNode;
}

function Counter({ label, count, onPress, children }: CounterProps) {
  const share = useIsWide() ? '20%' : '40%';
  return (
    <Stack style={{ flexGrow: 1, flexBasis: useIsCramped() ? '100%' : share }}>
      <Tile onPress={onPress}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Stack row justify="space-between">
          <Text variant="title">{formatCount(count)}</Text>
          <Icon icon={ChevronRight} tone="muted" size={20} />
        </Stack>
        {children}
      </Tile>
    </Stack>
  );
}

function AmountDue({ dueCents, overdueInvoices: overdue }: CompanyCounters) {
  const { t } = useLingui();
  return (
    <Stack row wrap style={{ columnGap: space.sm }}>
      <Text variant="caption" tone="muted">
        {formatEuros(dueCents)}
      </Text>
      {overdue > 0 && (
        <Text variant="label" tone="danger">
          {overdue === 1 ? t`1 overdue` : t`${overdue} overdue`}
        </Text>
      )}
    </Stack>
  );
}
