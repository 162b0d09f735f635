import { useLingui } from '@lingui/react/macro';
import type { LineKind } from '@telecom/contract/features/lines/rules';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';

import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { describeLine } from '../holders/describe';
import { LinePicker } from './LinePicker';
import { useLine } from './queries';

interface Props {
  lineId: string | undefined;
  kind?: LineKind;
  onChange: (lineId?: string) => void;
}

export function FilterByLine({ lineId, kind, onChange }: Props) {
  const { t } = useLingui();
  const [isChoosing, setChoosing] = useState(false);
  const open = () => setChoosing(true);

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
        <LinePicker
          title={t`Filter by line`}
          kind={kind}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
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
