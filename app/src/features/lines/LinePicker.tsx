import { useLingui } from '@lingui/react/macro';
import type { LineKind } from '@telecom/contract/features/lines/rules';
import { formatPhone } from '@telecom/contract/phone';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useEffectEvent, useState } from 'react';

import { SearchInput } from '../../ui/form/SearchInput';
import { Message } from '../../ui/Message';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { useIsWide } from '../../ui/theme';
import { LineStatusBadge } from './LineStatus';
import { useLines } from './queries';

const SUGGESTED = 6;

interface Props {
  title: string;
  kind?: LineKind;
  onChoose: (lineId: string) => void;
  /** Also called before `onChoose`. */
  onClose: () => void;
}

export function LinePicker({ title, kind, onChoose, onClose }: Props) {
  const { t } = useLingui();
  const [q, setQ] = useState('');
  const [entered, setEntered] = useState<string>();
  const query = useLines({ q, kind, limit: SUGGESTED });
  const empty = q ? (
    <Message icon={SearchX} title={t`No line matches`} text={t`Try a shorter search.`} />
  ) : (
    <Message icon={SearchX} title={t`No lines yet`} />
  );

  function choose(lineId: string) {
    onClose();
    onChoose(lineId);
  }

  // Enter chooses the only match, and can come before the matches for the last letters do.
  const isAnswered = entered === q && !query.isPlaceholderData;
  const onlyId = isAnswered && query.data?.length === 1 ? query.data[0]?.id : undefined;
  const chooseOnly = useEffectEvent(choose);
  useEffect(() => {
    if (onlyId) chooseOnly(onlyId);
  }, [onlyId]);

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchInput
        autoFocus={useIsWide()}
        label={t`Search by name or number`}
        hint={query.hasNextPage ? t`Type a name or a number to find other lines.` : undefined}
        onSearch={setQ}
        onSubmitEditing={({ nativeEvent }) => setEntered(nativeEvent.text.trim())}
      />
      <Stack>
        <QueryView query={query} empty={empty}>
          {(lines) =>
            lines.map(({ id, number, holderName, offerName, status }) => (
              <Row
                key={id}
                title={formatPhone(number)}
                subtitle={holderName ?? offerName}
                trailing={status !== 'active' && <LineStatusBadge status={status} />}
                onPress={() => choose(id)}
              />
            ))
          }
        </QueryView>
      </Stack>
    </Sheet>
  );
}
