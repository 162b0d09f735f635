import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { LineSelection } from '@telecom/contract/features/bulk-changes/schemas';
import type { OptionOrderType } from '@telecom/contract/features/offers/rules';
import { formatEuros } from '@telecom/contract/money';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';

import { apiQuery } from '../../api/queries';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Segmented } from '../../ui/Segmented';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { LastDayPicker } from './LastDayPicker';
import { Preview } from './Preview';

interface Props {
  selection: LineSelection;
  onOrdered: (bulkChangeId: string) => void;
  onClose: () => void;
}

/** First the option, then what it costs on these lines. */
export function BulkChangeSheet({ selection, onOrdered, onClose }: Props) {
  const { t } = useLingui();
  const catalogue = useQuery(apiQuery('listOptions'));
  const [type, setType] = useState<OptionOrderType>('addOption');
  const [option, setOption] = useState<{ id: string; name: string }>();

  if (option && catalogue.data) {
    const { id: optionId, name } = option;
    const { today } = catalogue.data;
    const preview = (endsOn?: string) => (
      <Preview
        request={{ selection, type, optionId, endsOn }}
        today={today}
        onOrdered={onOrdered}
      />
    );
    return (
      <Sheet
        title={type === 'addOption' ? t`Activate ${name}` : t`Deactivate ${name}`}
        onClose={onClose}
      >
        {type === 'addOption' ? <LastDayPicker today={today}>{preview}</LastDayPicker> : preview()}
        <Button
          variant="quiet"
          label={t`Choose another option`}
          onPress={() => setOption(undefined)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={t`Choose an option`} onClose={onClose}>
      <Segmented<OptionOrderType>
        label={t`What to do`}
        choices={[
          { value: 'addOption', label: t`Activate` },
          { value: 'removeOption', label: t`Deactivate` },
        ]}
        value={type}
        onChange={setType}
      />
      <Stack>
        <QueryView query={catalogue}>
          {({ items }) =>
            items.length === 0 ? (
              <Message icon={Tag} title={t`No option is on sale`} />
            ) : (
              items.map((item) => {
                const fee = formatEuros(item.feeCents);
                return (
                  <Row
                    key={item.id}
                    title={item.name}
                    subtitle={item.description || undefined}
                    trailing={<Text variant="label">{t`${fee}/month`}</Text>}
                    onPress={() => setOption(item)}
                  />
                );
              })
            )
          }
        </QueryView>
      </Stack>
    </Sheet>
  );
}
