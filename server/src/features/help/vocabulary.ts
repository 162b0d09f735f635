import { languages } from '@telecom/contract/language';
import countries from 'i18n-iso-countries';
import { parse } from 'yaml';
import { z } from 'zod';

const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));

const vocabularyFile = z.object({
  ignored: commaList,
  core: commaList,
  synonyms: z.record(z.string(), commaList),
  intents: z.record(z.enum(['person', 'reaching', 'greeting', 'thanks']), commaList),
  offTopic: commaList,
});
export type Vocabulary = z.output<typeof vocabularyFile>;

export function readVocabulary(source: string): Vocabulary {
  const vocabulary = vocabularyFile.parse(parse(source));
  vocabulary.synonyms.foreignPlace?.push(...foreignCountries());
  return vocabulary;
}

function foreignCountries(): string[] {
  return languages
    .flatMap((language) => Object.entries(countries.getNames(language)))
    .flatMap(([code, name]) => (code === 'IT' ? [] : name));
}
