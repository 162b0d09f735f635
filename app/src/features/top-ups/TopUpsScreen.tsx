import { useLingui } from '@lingui/react/macro';
import { useInfiniteQuery } from '@tanstack/react-query';
import { formatEuros } from '@telecom/contract/money';

import { pagedQuery } from '../../api/queries';
import type { ScreenProps } from '../../navigation/screen';
import { Figure } from '../../ui/Figure';
import { DeepPanel } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { LineFrame } from '../lines/LineFrame';
import { useLine } from '../lines/queries';
import { TopUpButton } from './TopUpAction';
import { TopUpList } from './TopUpList';

export function TopUpsScreen({ route }: ScreenProps<'TopUps'>) {
  const { t } = useLingui();
  const { lineId } = route.params;
  const { data: line } = useLine(lineId);
  const query = useInfiniteQuery(pagedQuery('listTopUps', { params: { lineId }, query: {} }));

  const header = line && line.creditCents !== null && (
    <DeepPanel>
      <Stack row wrap gap="lg">
        <Figure label={t`Credit`} value={formatEuros(line.creditCents)} />
        <TopUpButton line={line} />
      </Stack>
    </DeepPanel>
  );

  return (
    <LineFrame fixed refreshable title={t`Top-ups`} lineId={lineId} width="reading">
      <TopUpList query={query} header={header} />
    </LineFrame>
  );
}
