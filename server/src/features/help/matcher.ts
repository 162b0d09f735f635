import type { Faq } from '@telecom/contract/features/help/schemas';
import { languages, type Language } from '@telecom/contract/language';
import type { Role } from '@telecom/contract/route';

import type { FaqEntry } from './faq-file.ts';
import { createIntentReader, type Intent } from './intents.ts';
import { byScore, createRanking, OFF_TOPIC } from './ranking.ts';
import { createTermReader } from './terms.ts';
import type { Vocabulary } from './vocabulary.ts';

const MOST_MATCHES = 6;
/** Shares of the best category's score, from which another is listed, and fits as well. */
const WORTH_LISTING = 0.5;
const FITS_AS_WELL = 0.85;

export interface Reader {
  role: Role;
  language: Language;
}

export type Answer = Faq & Pick<FaqEntry, 'fact'>;

export interface Matcher {
  list(reader: Reader): Answer[];
  intentOf(text: string): Intent | undefined;
  /** The FAQs come best first. `fit` says whether the first answers, or either of the first two. */
  match(question: string, reader: Reader): { fit: 'one' | 'two' | 'none'; faqs: Answer[] };
}

export function createMatcher(entries: FaqEntry[], vocabulary: Vocabulary): Matcher {
  const examples = [
    ...entries.flatMap(examplesOf),
    ...vocabulary.offTopic.map((text) => ({ topic: OFF_TOPIC, text })),
  ];
  const terms = createTermReader(
    vocabulary,
    examples.map(({ text }) => text),
  );
  const rank = createRanking(
    examples.map((example) => ({ ...example, terms: terms.ofKnownText(example.text) })),
    new Set(vocabulary.core.flatMap(terms.ofKnownText)),
  );
  const entriesFor = ({ role }: Reader) =>
    entries.filter(({ roles }) => roles.some((own) => own === role));

  return {
    list: (reader) => entriesFor(reader).map((entry) => answerOf(entry, reader)),
    intentOf: createIntentReader(vocabulary, terms),

    // Every role's examples choose the category; only then is the reader's own FAQ picked in it.
    // So an employee who asks about an invoice as a manager would is told who can see it.
    match(question, reader) {
      const { topics, faqScores } = rank(terms.ofTypedText(question));
      const own = entriesFor(reader)
        .map((entry) => ({ entry, score: faqScores.get(entry.id) ?? 0 }))
        .toSorted(byScore)
        .map(({ entry }) => entry);
      const categoriesFrom = (share: number) =>
        topics
          .filter(({ score }) => score >= share * topics[0]!.score)
          .map(({ topic }) => own.filter(({ category }) => category === topic));

      // A quick reply sends a FAQ's own question, which must never be asked back.
      const quoted = own.find((entry) => isQuestionOf(entry, question));
      const leaders = quoted
        ? [quoted]
        : categoriesFrom(FITS_AS_WELL).flatMap((category) => category.slice(0, 1));
      const faqs = [...new Set([...leaders, ...categoriesFrom(WORTH_LISTING).flat()])]
        .slice(0, MOST_MATCHES)
        .map((entry) => answerOf(entry, reader));

      if (faqs.length === 0) return { fit: 'none', faqs };
      return { fit: leaders.length > 1 ? 'two' : 'one', faqs };
    },
  };
}

function examplesOf(entry: FaqEntry) {
  return languages
    .flatMap((language) => [entry[language].question, ...entry[language].phrasings])
    .map((text) => ({ topic: entry.category, faqId: entry.id, text }));
}

function isQuestionOf(entry: FaqEntry, text: string): boolean {
  return languages.some((language) => entry[language].question === text);
}

function answerOf(entry: FaqEntry, { language }: Reader): Answer {
  const { id, category, screen, fact } = entry;
  const { question, answer } = entry[language];
  return { id, category, question, answer, screen, fact };
}
