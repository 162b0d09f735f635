import { useLingui } from '@lingui/react/macro';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';

import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { describeLine } from '../holders/describe';
import { LinePicker } from './LinePicker';
import { useLine } from './queries';

interface Props {
  lineId: string | undefined;
  onChange: (lineId?: string) => void;
}

export function FilterByLine({ lineId, onChange }: Props) {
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
