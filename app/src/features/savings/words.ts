import { msg } from '@lingui/core/macro';
import type { Saving } from '@telecom/contract/features/savings/schemas';

export const kindNames = {
  idleLine: msg`Unused SIMs`,
  unusedOption: msg`Unused options`,
  cheaperOffer: msg`Cheaper offers`,
};

export function headline({ option, cheaperOffer }: Saving) {
  const name = option?.name ?? cheaperOffer?.name;
  if (name === undefined) return msg`SIM not used`;
  return option ? msg`${name} not used` : msg`${name} is enough`;
}

export function reason({ offer, option, cheaperOffer }: Saving) {
  const current = offer.name;
  const name = option?.name ?? cheaperOffer?.name;
  if (name === undefined) {
    return msg`This SIM pays for ${current}, and has had no data, calls or SMS for three full cycles.`;
  }
  return option
    ? msg`In each of the last three cycles, the line did not reach what ${name} adds to ${current}.`
    : msg`In each of the last three cycles, ${name} would have covered the line in place of ${current}.`;
}
