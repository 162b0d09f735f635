import { useLingui } from '@lingui/react/macro';
import type { Saving } from '@telecom/contract/features/savings/schemas';
import { formatEuros } from '@telecom/contract/money';

import { Badge } from '../../ui/Badge';
import { useIsCramped } from '../../ui/pane';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeLine } from '../holders/describe';
import { headline } from './words';

export function SavingRow({ saving, onPress }: { saving: Saving; onPress: () => void }) {
  const { t } = useLingui();
  return (
    <Row
      title={t(headline(saving))}
      subtitle={describeLine(saving.number, saving.holderName)}
      trailing={
        <Stack align={useIsCramped() ? 'flex-start' : 'flex-end'}>
          <Text variant="strong">{formatEuros(saving.yearlyCents)}</Text>
          {saving.isOrdered || saving.askedAt ? (
            <Badge mood="warning" label={t`Requested`} />
          ) : (
            <Text variant="caption" tone="muted">{t`a year`}</Text>
          )}
        </Stack>
      }
      onPress={onPress}
    />
  );
}
