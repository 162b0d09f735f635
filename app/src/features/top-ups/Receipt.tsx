import { useLingui } from '@lingui/react/macro';
import type { TopUp } from '@telecom/contract/features/top-ups/schemas';
import { formatEuros } from '@telecom/contract/money';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import { openInBrowser } from '../../device/browser';
import { useFormatDate } from '../../i18n/use-format-date';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Message } from '../../ui/Message';
import { Section } from '../../ui/Section';
import { Spinner } from '../../ui/Spinner';
import { describeLine } from '../holders/describe';
import { channelNames, explanationOf, stageOf } from './words';

const icons = { pending: Hourglass, succeeded: Check, failed: X, refunded: Undo };

/** How a top-up stands, and its details. `note` shows where there is nothing to explain. */
export function Receipt({ topUp, note }: { topUp: TopUp; note?: string }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const { name, title, mood } = stageOf(topUp);
  const explanation = explanationOf(topUp);
  const { approvalUrl, refundedAt } = topUp;

  return (
    <>
      <Message
        icon={icons[name]}
        mood={mood}
        title={t(title)}
        text={explanation ? t(explanation) : note}
      >
        {name === 'pending' && <Spinner />}
        {approvalUrl && (
          <Button
            needsNetwork
            icon={Landmark}
            label={t`Approve with your bank`}
            onPress={() => openInBrowser(approvalUrl)}
          />
        )}
      </Message>
      <Section>
        <Facts
          facts={[
            [t`Amount`, formatEuros(topUp.amountCents)],
            [t`Line`, describeLine(topUp.lineNumber, topUp.holderName)],
            [t`Date`, formatDate(topUp.createdAt, 'fullMoment')],
            [t`Channel`, t(channelNames[topUp.channel])],
            [t`Transaction id`, topUp.paymentRef],
            [t`Refunded on`, refundedAt && formatDate(refundedAt, 'fullMoment')],
          ]}
        />
      </Section>
    </>
  );
}
