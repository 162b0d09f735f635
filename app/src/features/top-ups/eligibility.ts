import type { ErrorCode } from '@telecom/contract/errors';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';

/** Why the server would refuse to top this line up, if it would. */
export function topUpRefusal({ simType, status }: LineSummary): ErrorCode | undefined {
  if (simType !== 'prepaidBusiness') return 'simNotEligible';
  return status === 'active' ? undefined : 'lineNotActive';
}
