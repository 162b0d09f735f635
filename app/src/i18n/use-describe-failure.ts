import { useLingui } from '@lingui/react/macro';
import { errors } from '@telecom/contract/errors';

import type { FailureCode } from '../api/api-error';
import { useLanguage } from './language';

export function useDescribeFailure() {
  const { t } = useLingui();
  const language = useLanguage();
  return (code: FailureCode): string => {
    if (code === 'unreachable') return t`We cannot reach the server. Check your connection.`;
    // A newer server may send a code that this build has never heard of.
    return (errors[code] ?? errors.internal)[language];
  };
}
