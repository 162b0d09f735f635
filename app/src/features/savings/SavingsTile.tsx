import { useLingui } from '@lingui/react/macro';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { formatEuros } from '@telecom/contract/money';
import { formatCount } from '@telecom/contract/quantity';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';

import { apiQuery } from '../../api/queries';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';

/** It reads the whole fleet, so a write on another screen must not wait for it to refresh. */
export function useSavingsTotal() {
  return useQuery({ ...apiQuery('getSavingsTotal'), enabled: useIsFocused() });
}

/** The total for Manager Home, which says nothing while there is nothing to save. */
export function SavingsTile({ query }: { query: ReturnType<typeof useSavingsTotal> }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { data: total, isLoading } = query;
  if (isLoading) return <Skeleton heights={[100]} />;
  if (!total?.count) return null;

  const amount = formatEuros(total.yearlyCents);
  const count = formatCount(total.count);
  return (
    <Section>
      <Row
        icon={PiggyBank}
        mood="positive"
        title={t`You could save ${amount} a year`}
        subtitle={total.count === 1 ? t`One saving to review` : t`${count} savings to review`}
        onPress={() => navigation.navigate('Savings')}
      />
    </Section>
  );
}
