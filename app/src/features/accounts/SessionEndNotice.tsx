import { useLingui } from '@lingui/react/macro';

import { useSession } from '../../api/session';
import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { Notice } from '../../ui/Notice';

/** Says why Sign-in is showing, unless the user simply signed out. */
export function SessionEndNotice() {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  const ending = useSession((state) => state.ending);
  if (!ending) return null;

  const sentences = {
    expired: describeFailure('unauthenticated'),
    passwordChanged: t`Your password has changed. Sign in with the new one.`,
    signedOutEverywhere: t`You are signed out on every device.`,
    loginDeleted: t`Your login has been deleted.`,
  };
  return <Notice mood={ending === 'expired' ? 'accent' : 'positive'} text={sentences[ending]} />;
}
