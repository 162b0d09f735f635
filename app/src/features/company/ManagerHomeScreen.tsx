import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';

import { apiQuery } from '../../api/queries';
import { Columns } from '../../ui/Columns';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { InboxButton } from '../notifications/InboxButton';
import { SavingsTile, useSavingsTotal } from '../savings/SavingsTile';
import { CompanyCard } from './CompanyCard';
import { CompanyMenu } from './CompanyMenu';
import { Counters } from './Counters';
import { InvalidPaymentNotice, PaymentMethodSection } from './PaymentMethod';
import { PoolNotice, PoolSection } from './PoolSection';
import { Promotions } from './Promotions';

export function ManagerHomeScreen() {
  const { t } = useLingui();
  const query = useQuery(apiQuery('getCompany'));
  const promotions = useQuery(apiQuery('listPromotions', { query: {} })).data?.items ?? [];
  const savings = <SavingsTile query={useSavingsTotal()} />;

  return (
    <Screen refreshable title={t`Home`} actions={<InboxButton />}>
      <QueryView query={query} loading={<Skeleton heights={[160, 120, 280]} />}>
        {(company) => (
          <>
            {company.paymentMethod?.valid === false && <InvalidPaymentNotice />}
            {company.sharedPool && <PoolNotice pool={company.sharedPool} />}
            <CompanyCard company={company} />
            <Counters counters={company.counters} />
            {!company.sharedPool && savings}
            <Columns>
              {company.sharedPool && (
                <>
                  {savings}
                  <PoolSection pool={company.sharedPool} />
                </>
              )}
              <>
                <CompanyMenu />
                <PaymentMethodSection method={company.paymentMethod} />
              </>
            </Columns>
            {promotions.length > 0 && <Promotions promotions={promotions} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
