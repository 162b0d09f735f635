import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LineStatus } from '@telecom/contract/features/lines/rules';

import { Badge } from '../../ui/Badge';
import { Notice } from '../../ui/Notice';

const statuses = {
  active: { label: msg`Active`, mood: 'positive', notice: undefined },
  suspended: {
    label: msg`Suspended`,
    mood: 'warning',
    notice: msg`This line is suspended. It cannot be used or changed for now.`,
  },
  pendingActivation: {
    label: msg`Being activated`,
    mood: 'accent',
    notice: msg`This line is being activated. It cannot be used or changed yet.`,
  },
  ceased: {
    label: msg`Ceased`,
    mood: 'muted',
    notice: msg`This line has ceased. Only its history remains.`,
  },
} as const;

export function LineStatusBadge({ status }: { status: LineStatus }) {
  const { t } = useLingui();
  const { label, mood } = statuses[status];
  return <Badge label={t(label)} mood={mood} />;
}

/** Says why a line that is not active cannot be used. */
export function LineStatusNotice({ status }: { status: LineStatus }) {
  const { t } = useLingui();
  const { notice, mood } = statuses[status];
  return notice ? <Notice mood={mood} text={t(notice)} /> : null;
}
