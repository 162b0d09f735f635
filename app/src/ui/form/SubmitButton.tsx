import { useLingui } from '@lingui/react/macro';
import type { ComponentProps } from 'react';

import type { ApiError, FailureCode } from '../../api/api-error';
import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> {
  form: { submit: () => unknown; isBusy: boolean; failure?: ApiError };
}

/** The end of a form: why it failed, if it did, and the button that sends it or tries again. */
export function SubmitButton({ form: { submit, isBusy, failure }, label, ...props }: Props) {
  const { t } = useLingui();
  return (
    <>
      <FailureNotice failure={failure} />
      <Button
        needsNetwork
        {...props}
        label={failure?.code === 'unreachable' ? t`Try again` : label}
        busy={isBusy}
        onPress={submit}
      />
    </>
  );
}

export function FailureNotice({ failure }: { failure: ApiError | FailureCode | undefined }) {
  const describeFailure = useDescribeFailure();
  return failure ? <Notice mood="danger" text={describeFailure(failure)} /> : null;
}
