import { useLingui } from '@lingui/react/macro';
import { formatCount } from '@telecom/contract/quantity';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { Button, IconButton } from '../../ui/Button';
import { SearchInput } from '../../ui/form/SearchInput';
import { Message } from '../../ui/Message';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useCostCentres } from './queries';

const LISTED = 20;

interface Props {
  value: string | undefined;
  onChange: (costCentre?: string) => void;
}

/** Nothing, for a company that has no cost centres. */
export function CostCentreFilter({ value, onChange }: Props) {
  const { t } = useLingui();
  const [isChoosing, setChoosing] = useState(false);
  const { data, hasNextPage } = useCostCentres({ q: '', limit: LISTED });
  if (!value && !data?.length) return null;

  function choose(name: string) {
    setChoosing(false);
    onChange(name);
  }

  return (
    <Stack row wrap>
      <Button
        variant="quiet"
        icon={ListFilter}
        label={value ? t`Cost centre: ${value}` : t`Filter by cost centre`}
        onPress={() => setChoosing(true)}
      />
      {value !== undefined && <IconButton label={t`Any cost centre`} icon={X} onPress={onChange} />}
      {isChoosing && (
        <Sheet title={t`Filter by cost centre`} onClose={() => setChoosing(false)}>
          <Choices areMany={hasNextPage} onChoose={choose} />
        </Sheet>
      )}
    </Stack>
  );
}

function Choices({ areMany, onChoose }: { areMany: boolean; onChoose: (name: string) => void }) {
  const { t } = useLingui();
  const [q, setQ] = useState('');
  const query = useCostCentres({ q, limit: LISTED });

  return (
    <>
      {areMany && <SearchInput label={t`Search all cost centres`} onSearch={setQ} />}
      <Stack>
        <QueryView
          query={query}
          empty={<Message icon={SearchX} title={t`No cost centre matches`} />}
        >
          {(centres) =>
            centres.map(({ name, lines }) => {
              const count = formatCount(lines);
              const size = <Text tone="muted">{lines === 1 ? t`1 line` : t`${count} lines`}</Text>;
              return <Row key={name} title={name} trailing={size} onPress={() => onChoose(name)} />;
            })
          }
        </QueryView>
      </Stack>
    </>
  );
}
