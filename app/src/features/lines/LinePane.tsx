import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@telecom/contract/phone';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '../../ui/Button';
import { DetailPane } from '../../ui/DetailPane';
import { Message } from '../../ui/Message';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { LineDevices, useLineDevices } from '../devices/LineDevices';
import { describeHolder } from '../holders/describe';
import { LineOverview, useLineOverview } from './LineOverview';

/** The chosen line, beside the table of lines. */
export function LinePane({ lineId, onClose }: { lineId?: string; onClose: () => void }) {
  const { t } = useLingui();
  return (
    <DetailPane key={lineId} label={t`Line`}>
      {lineId ? (
        <ChosenLine lineId={lineId} onClose={onClose} />
      ) : (
        <Section>
          <Message
            icon={MousePointerClick}
            title={t`Choose a line`}
            text={t`Its usage, offer and device appear here.`}
          />
        </Section>
      )}
    </DetailPane>
  );
}

function ChosenLine({ lineId, onClose }: { lineId: string; onClose: () => void }) {
  const { t } = useLingui();
  const query = useLineOverview(lineId);
  const devices = useLineDevices(lineId);
  const holder = query.data && describeHolder(query.data);
  return (
    <>
      <Stack row justify="space-between">
        <Stack grow>
          <Text variant="title" level={2}>
            {query.data ? formatPhone(query.data.number) : t`Line`}
          </Text>
          {holder !== undefined && <Text tone="muted">{holder}</Text>}
        </Stack>
        <IconButton label={t`Close the detail`} icon={X} onPress={onClose} />
      </Stack>
      <LineOverview query={query}>
        <LineDevices query={devices} />
      </LineOverview>
    </>
  );
}
