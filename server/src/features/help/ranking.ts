import MiniSearch from 'minisearch';

export const OFF_TOPIC = 'off-topic';

/** One way to ask something. */
interface Example {
  /** A category, or `OFF_TOPIC`. */
  topic: string;
  faqId?: string;
  terms: string[];
}

/** Each further example of a topic or a FAQ counts this much of the one before it. */
const DECAY = 0.55;
/** What a question without a core term must show for its topic, and more for each unknown word. */
const LEAST_EVIDENCE = 0.25;
const EVIDENCE_PER_UNKNOWN_WORD = 0.12;
const CERTAIN_EVIDENCE = 0.8;

/** Ranks topics and FAQs by the examples that are nearest to a question, by BM25. */
export function createRanking(examples: Example[], coreTerms: Set<string>) {
  const index = new MiniSearch({
    fields: ['terms'],
    tokenize: (terms) => terms.split(' '),
    processTerm: (term) => term,
    // Full length normalisation: an example's words that the question lacks count against it.
    searchOptions: { bm25: { k: 1.2, b: 1, d: 0 } },
  });
  index.addAll(examples.map(({ terms }, id) => ({ id, terms: terms.join(' ') })));
  const shares = topicShares(examples);

  const evidenceFor = (topic: string, terms: string[]) =>
    sum(terms.map((term) => shares.get(term)?.get(topic) ?? 0));

  function isSupported(topic: string, terms: string[]): boolean {
    if (terms.some((term) => coreTerms.has(term))) return true;
    const unknownWords = terms.filter((term) => !shares.has(term)).length;
    const needed = LEAST_EVIDENCE + EVIDENCE_PER_UNKNOWN_WORD * unknownWords;
    return evidenceFor(topic, terms) >= Math.min(needed, CERTAIN_EVIDENCE);
  }

  return (terms: string[]) => {
    const nearest = index
      .search(terms.join(' '), {
        boostTerm: (term) => Math.hypot(...(shares.get(term)?.values() ?? [])) ** 2,
      })
      .map(({ id, score }) => ({ example: examples[id]!, score }));

    const ranked = [...closeness(nearest, ({ topic }) => topic)]
      .map(([topic, score]) => ({ topic, score: score * evidenceFor(topic, terms) }))
      .toSorted(byScore);
    const toBeat = ranked.find(({ topic }) => topic === OFF_TOPIC)?.score ?? 0;
    const topics = ranked.filter(({ score }) => score > toBeat);

    return {
      topics: topics[0] && isSupported(topics[0].topic, terms) ? topics : [],
      faqScores: closeness(nearest, ({ faqId }) => faqId),
    };
  };
}

/**
 * For each term, each topic's share of its uses: "puk" tells much, and "sim" little. The shares add
 * up to less than one, and to least for a rare term, whose few uses may be chance.
 */
function topicShares(examples: Example[]) {
  return summarise(
    examples.flatMap(({ topic, terms }) => terms.map((term) => ({ term, topic }))),
    ({ term }) => term,
    (all) =>
      summarise(
        all,
        ({ topic }) => topic,
        (own) => own.length / (all.length + 2),
      ),
  );
}

function closeness<Key>(
  nearest: { example: Example; score: number }[],
  keyOf: (example: Example) => Key,
) {
  return summarise(
    nearest,
    ({ example }) => keyOf(example),
    (own) => sum(own.map(({ score }, rank) => score * DECAY ** rank)),
  );
}

function summarise<Item, Key, Summary>(
  items: Item[],
  keyOf: (item: Item) => Key,
  summaryOf: (group: Item[]) => Summary,
) {
  return new Map([...Map.groupBy(items, keyOf)].map(([key, group]) => [key, summaryOf(group)]));
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const byScore = (a: { score: number }, b: { score: number }) => b.score - a.score;
