import { languages, type Language } from '@telecom/contract/language';
import isoCountries from 'i18n-iso-countries';

/** Where people say they are going, beyond the names that the standards list. */
const everydayNames: Record<string, string[]> = {
  AE: ['Emirati', 'Emirati Arabi', 'Emirates', 'Dubai', 'Abu Dhabi'],
  AT: ['Vienna'],
  BA: ['Bosnia'],
  BE: ['Bruxelles', 'Brussels'],
  CH: ['Ticino', 'Lugano', 'Zurigo', 'Zurich', 'Ginevra', 'Geneva'],
  CN: ['Pechino', 'Beijing', 'Shanghai'],
  DE: ['Berlino', 'Berlin', 'Monaco di Baviera', 'Munich', 'Francoforte', 'Frankfurt'],
  DO: ['Santo Domingo'],
  EG: ['Sharm el-Sheikh', 'Cairo'],
  ES: ['Canarie', 'Canary Islands', 'Baleari', 'Ibiza', 'Madrid', 'Barcellona', 'Barcelona'],
  FR: ['Corsica', 'Parigi', 'Paris'],
  GB: [
    'Gran Bretagna',
    'Britain',
    'Inghilterra',
    'England',
    'Scozia',
    'Scotland',
    'Galles',
    'Wales',
    'Irlanda del Nord',
    'Northern Ireland',
    'Londra',
    'London',
  ],
  JP: ['Tokyo'],
  KR: ['Corea', 'Korea'],
  MC: ['Principato di Monaco', 'Montecarlo', 'Monte Carlo'],
  MK: ['Macedonia'],
  MM: ['Birmania', 'Burma'],
  NL: ['Olanda', 'Holland', 'Amsterdam'],
  PT: ['Madeira', 'Azzorre', 'Azores', 'Lisbona', 'Lisbon'],
  TH: ['Tailandia'],
  TR: ['Istanbul'],
  US: ['America', 'New York'],
  VA: ['Vaticano', 'Vatican'],
  ZA: ['Sud Africa'],
};

/** Where the standard name is officialese, or an everyday word: "riunione" is a meeting. */
const plainerNames: Record<string, Record<Language, string>> = {
  HK: { it: 'Hong Kong', en: 'Hong Kong' },
  MO: { it: 'Macao', en: 'Macao' },
  RE: { it: 'Isola della Riunione', en: 'Réunion' },
};

const standardNames = {
  it: new Intl.DisplayNames('it', { type: 'region' }),
  en: new Intl.DisplayNames('en-GB', { type: 'region' }),
};

export function isCountryCode(iso2: string): boolean {
  return Object.hasOwn(isoCountries.getAlpha2Codes(), iso2);
}

export function namesOfCountry(iso2: string) {
  const plainer = plainerNames[iso2];
  if (plainer) return { name: plainer, otherNames: [] };

  const name = { it: standardNames.it.of(iso2) ?? iso2, en: standardNames.en.of(iso2) ?? iso2 };
  const official = languages.flatMap(
    (language) => isoCountries.getName(iso2, language, { select: 'all' }) ?? [],
  );
  const others = new Set([...official, ...(everydayNames[iso2] ?? [])]);
  return { name, otherNames: [...others.difference(new Set([name.it, name.en]))] };
}
