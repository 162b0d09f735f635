import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { MOST_PICKED_LINES } from '@telecom/contract/features/bulk-changes/rules';
import { useState } from 'react';

import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/form/Checkbox';
import { DeepPanel } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { BulkChangeSheet } from './BulkChangeSheet';
import type { Selection } from './use-selection';

export function SelectionBar({ selection }: { selection: Selection }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [isOrdering, setOrdering] = useState(false);
  const { isAll, pressedCount: count } = selection;
  const areTooMany = count > MOST_PICKED_LINES;

  function describe() {
    if (areTooMany)
      return t`Pick at most ${MOST_PICKED_LINES} lines one by one. For more, use a filter.`;
    if (isAll) return count > 0 ? t`All selected, except ${count}` : t`All selected`;
    return count > 0 ? t`Selected: ${count}` : t`Select the lines`;
  }

  function showResult(bulkChangeId: string) {
    selection.end();
    navigation.navigate('BulkChange', { bulkChangeId });
  }

  return (
    <DeepPanel style={{ padding: space.md, paddingLeft: space.lg }}>
      <Stack row wrap gap="sm">
        <Stack style={{ flexGrow: 1, flexBasis: 140 }}>
          <Text variant="strong" role="status" aria-live="polite">
            {describe()}
          </Text>
          <Checkbox
            label={t`All that match the filters`}
            checked={isAll}
            onChange={isAll ? selection.selectNone : selection.selectAll}
          />
        </Stack>
        <Button
          label={t`Continue`}
          disabled={areTooMany || (!isAll && count === 0)}
          onPress={() => setOrdering(true)}
        />
      </Stack>
      {isOrdering && (
        <BulkChangeSheet
          selection={selection.lines}
          onOrdered={showResult}
          onClose={() => setOrdering(false)}
        />
      )}
    </DeepPanel>
  );
}
