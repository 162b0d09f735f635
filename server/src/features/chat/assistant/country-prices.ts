import { findCountryIn } from '@telecom/contract/features/abroad/matching';
import { dataLeftAbroad } from '@telecom/contract/features/abroad/rules';
import { formatEuros } from '@telecom/contract/money';
import { formatData } from '@telecom/contract/quantity';

import { roamingCountries } from '../../abroad/countries.ts';
import { lineInQuestion } from './line-facts.ts';
import type { LookUp } from './question.ts';

const servicePrices = [
  ['voice', 'callOutCents'],
  ['voice', 'callInCents'],
  ['sms', 'smsCents'],
  ['data', 'dataGbCents'],
] as const;

export const countryPrices: LookUp = async (context, question, words) => {
  const country = findCountryIn(await roamingCountries(context.db), question.text);
  if (!country) return null;

  const { iso2, zone, services, operators } = country;
  const name = country.name[question.client.language];
  const line = await lineInQuestion(context, question);
  const leftMb = line && dataLeftAbroad(line.usage);
  const verdict = zone.isIncluded
    ? words.countryIncluded(name, leftMb === null ? null : formatData(leftMb))
    : words.countryNotIncluded(name);
  const prices = servicePrices
    .filter(([service]) => services.includes(service))
    .map(([, price]) => `• ${words.prices[price]}: ${formatEuros(zone[price])}`);

  return {
    text: [verdict, ...prices, words.partners(operators.join(', '))].join('\n'),
    link: { screen: 'abroad', iso2, lineId: line?.id },
  };
};
