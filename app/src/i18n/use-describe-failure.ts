import { useLingui } from '@lingui/react/macro';
import { errors } from '@telecom/contract/errors';

import { ApiError, failureCode, type FailureCode } from '../api/api-error';
import { useLanguage } from './language';

export function useDescribeFailure() {
  const { t } = useLingui();
  const language = useLanguage();
  return (failure: FailureCode | Error): string => {
    const code = typeof failure === 'string' ? failure : failureCode(failure);
    if (code === 'unreachable') return t`We cannot reach the server. Check your connection.`;
    // A newer server may send a code that this build has never heard of.
    const sentence = (errors[code] ?? errors.internal)[language];
    const requestId = failure instanceof ApiError && failure.requestId;
    return requestId ? t`${sentence} Reference for support: ${requestId}` : sentence;
  };
}
