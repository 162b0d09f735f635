import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@telecom/contract/phone';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { Button } from '../../ui/Button';
import { SearchInput } from '../../ui/form/SearchInput';
import { Message } from '../../ui/Message';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { describeLine } from '../holders/describe';
import { useLine, useLines } from '../lines/queries';

const SUGGESTED = 6;

interface Props {
  lineId: string | undefined;
  onChange: (lineId?: string) => void;
}

export function LineFilter({ lineId, onChange }: Props) {
  const { t } = useLingui();
  const [isChoosing, setChoosing] = useState(false);
  const open = () => setChoosing(true);

  function choose(chosen: string) {
    setChoosing(false);
    onChange(chosen);
  }

  return (
    <Stack row wrap gap="sm">
      {lineId ? (
        <>
          <ChosenLine lineId={lineId} onPress={open} />
          <Button variant="quiet" label={t`All lines`} onPress={onChange} />
        </>
      ) : (
        <Button variant="secondary" icon={ListFilter} label={t`Filter by line`} onPress={open} />
      )}
      {isChoosing && (
        <Sheet title={t`Filter by line`} onClose={() => setChoosing(false)}>
          <LineSearch onChoose={choose} />
        </Sheet>
      )}
    </Stack>
  );
}

function ChosenLine({ lineId, onPress }: { lineId: string; onPress: () => void }) {
  const { t } = useLingui();
  const { data: line } = useLine(lineId);
  const label = line ? describeLine(line.number, line.holderName) : t`Line`;
  return <Button variant="secondary" icon={ListFilter} label={label} onPress={onPress} />;
}

function LineSearch({ onChoose }: { onChoose: (lineId: string) => void }) {
  const { t } = useLingui();
  const [q, setQ] = useState('');
  const query = useLines({ q, limit: SUGGESTED });
  const empty = (
    <Message icon={SearchX} title={t`No line matches`} text={t`Try a shorter search.`} />
  );

  return (
    <>
      <SearchInput
        label={t`Search by name or number`}
        hint={query.hasNextPage ? t`Type a name or a number to find other lines.` : undefined}
        onSearch={setQ}
      />
      <Stack>
        <QueryView query={query} empty={empty}>
          {(lines) =>
            lines.map(({ id, number, holderName, offerName }) => (
              <Row
                key={id}
                title={formatPhone(number)}
                subtitle={holderName ?? offerName}
                onPress={() => onChoose(id)}
              />
            ))
          }
        </QueryView>
      </Stack>
    </>
  );
}
