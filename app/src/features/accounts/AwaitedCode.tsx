import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { useAction } from '../../api/use-action';
import type { Attempt } from '../../api/use-attempt';
import { Button } from '../../ui/Button';
import { FailureNotice } from '../../ui/form/SubmitButton';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';

interface Props {
  /** Says that the first code is on its way. */
  news: string;
  recipient: string;
  sendAgain: () => Attempt;
  /** Goes back to correct the recipient. */
  change?: { label: string; onPress: () => void };
  /** The form that takes the code. */
  children: ReactNode;
}

/** The step after a code was sent. */
export function AwaitedCode({ news, recipient, sendAgain, change, children }: Props) {
  const { t } = useLingui();
  const [wasResent, setResent] = useState(false);
  const resend = useAction(() => sendAgain().map(() => setResent(true)));
  return (
    <>
      <Notice
        mood="accent"
        text={wasResent ? t`Another code is on its way to ${recipient}. Either one works.` : news}
      />
      {children}
      <FailureNotice failure={resend.failure} />
      <Stack row wrap justify="center">
        <Button
          needsNetwork
          variant="quiet"
          label={t`Send it again`}
          busy={resend.isBusy}
          onPress={resend.run}
        />
        {change && <Button variant="quiet" {...change} />}
      </Stack>
    </>
  );
}
