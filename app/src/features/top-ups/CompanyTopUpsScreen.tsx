import { useLingui } from '@lingui/react/macro';
import { useInfiniteQuery } from '@tanstack/react-query';

import { pagedQuery } from '../../api/queries';
import { useUser } from '../../api/session';
import type { ScreenProps } from '../../navigation/screen';
import { Screen } from '../../ui/Screen';
import { FilterByLine } from '../lines/FilterByLine';
import { TopUpList } from './TopUpList';

export function CompanyTopUpsScreen({ route, navigation }: ScreenProps<'CompanyTopUps'>) {
  const { t } = useLingui();
  const { companyName } = useUser();
  const lineId = route.params?.lineId;
  const query = useInfiniteQuery(pagedQuery('listCompanyTopUps', { query: { lineId } }));

  return (
    <Screen fixed refreshable title={t`Company top-ups`} subtitle={companyName} width="reading">
      <FilterByLine
        lineId={lineId}
        kind="mobile"
        onChange={(chosen) => navigation.setParams({ lineId: chosen })}
      />
      <TopUpList query={query} showsNumbers />
    </Screen>
  );
}
