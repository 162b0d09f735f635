import type { LineRow } from '@telecom/contract/features/lines/schemas';
import { formatPhone } from '@telecom/contract/phone';

import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tick } from '../../ui/Tick';
import { Touchable } from '../../ui/Touchable';
import { describeHolder } from '../holders/describe';
import { kindIcons } from './kind-icons';
import { LineStatusBadge } from './LineStatus';

interface Props {
  line: LineRow;
  /** Given only while lines are being selected. */
  isSelected?: boolean;
  onPress: () => void;
}

export function LineListRow({ line, isSelected, onPress }: Props) {
  const content = {
    title: formatPhone(line.number),
    subtitle: [describeHolder(line), line.offerName].filter(Boolean).join('\n'),
    trailing: <LineStatusBadge status={line.status} />,
  };
  if (isSelected === undefined)
    return <Row {...content} icon={kindIcons[line.kind]} onPress={onPress} />;

  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress}>
      <Stack row gap="lg">
        <Tick checked={isSelected} />
        <Stack grow>
          <Row {...content} />
        </Stack>
      </Stack>
    </Touchable>
  );
}
