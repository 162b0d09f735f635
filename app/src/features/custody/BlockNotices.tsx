import { useLingui } from '@lingui/react/macro';
import type { SimBlock } from '@telecom/contract/features/custody/schemas';

import { useUser } from '../../api/session';
import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { useFormatDate } from '../../i18n/use-format-date';
import { Notice } from '../../ui/Notice';

export function BlockNotices({ lineId, block }: { lineId: string; block: SimBlock | null }) {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  const { role, primaryLineId } = useUser();
  const isEmployee = role === 'employee';

  if (isEmployee && lineId !== primaryLineId) {
    return <Notice mood="accent" text={describeFailure('notTheHolder')} />;
  }
  if (!block) return null;
  if (block.lifted) return <Lifted {...block.lifted} />;
  return (
    <>
      {block.status === 'rejected' && (
        <Notice mood="danger" text={block.reason || t`No reason was given.`} />
      )}
      {block.remedy && <RemedyOutcome {...block.remedy} />}
      {isEmployee && (
        <Notice
          mood="accent"
          text={t`Your managers have been told, and can unblock or replace the SIM. Until then, sign in with your password.`}
        />
      )}
    </>
  );
}

function RemedyOutcome({ type, status, reason: given }: NonNullable<SimBlock['remedy']>) {
  const { t } = useLingui();
  const reason = given || t`No reason was given.`;
  const { pending, rejected } = {
    unblockSim: {
      pending: t`The unblock is waiting for confirmation.`,
      rejected: t`The unblock was rejected: ${reason}`,
    },
    replaceSim: {
      pending: t`A new SIM is on order. The block lifts when it is activated.`,
      rejected: t`The replacement was rejected: ${reason}`,
    },
  }[type];
  if (status === 'rejected') return <Notice mood="danger" text={rejected} />;
  return <Notice mood="warning" text={pending} />;
}

function Lifted({ at, by }: NonNullable<SimBlock['lifted']>) {
  const { t } = useLingui();
  const date = useFormatDate()(at, 'date');
  const texts = {
    unblock: t`The SIM was unblocked on ${date}.`,
    newSim: t`The SIM was replaced on ${date}.`,
    withdrawal: t`The request to block was withdrawn on ${date}.`,
  };
  return <Notice mood="positive" text={texts[by]} />;
}
