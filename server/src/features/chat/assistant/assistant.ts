import type { Context } from '../../../context.ts';
import { matchFaqs } from '../../help/faqs.ts';
import type { Answer } from '../../help/matcher.ts';
import type { Draft, Thread, Turn } from '../threads.ts';
import { fixedLineRequest, sharedPool, unpaidInvoices } from './company-facts.ts';
import { countryPrices } from './country-prices.ts';
import { credit, dataLeft, lastTopUp, renewal } from './line-facts.ts';
import type { LookUp, Question, Reply } from './question.ts';
import { en } from './words-en.ts';
import { it } from './words-it.ts';

const MISSES_BEFORE_A_PERSON = 2;
const MOST_FOLLOW_UPS = 2;

const lookUps: Record<Exclude<Answer['fact'], 'person' | null>, LookUp> = {
  credit,
  dataLeft: async (...asked) => (await dataLeft(...asked)) ?? sharedPool(...asked),
  renewal,
  lastTopUp,
  countryPrices,
  unpaidInvoices,
  fixedLineRequest,
};

type AssistantTurn = Turn & { messages: Draft[] };

export async function assistantTurn(
  context: Context,
  question: Question,
  thread: Thread,
): Promise<AssistantTurn> {
  const { caller, client, text } = question;
  const words = { en, it }[client.language];
  const handOff = (...first: Reply[]): AssistantTurn => ({
    ...say(...first, { text: words.handOff }),
    state: 'waitingAgent',
    waitingSince: context.clock.now(),
  });

  const reader = { role: caller.role, language: client.language };
  const { intent, fit, faqs } = await matchFaqs(context.db, text, reader);
  if (intent === 'person') return handOff();
  if (intent) return say({ text: words[intent] });

  const [faq, ...others] = faqs;
  if (!faq) {
    const misses = thread.misses + 1;
    const offer = { text: words.missedAgain, quickReplies: [words.askForPerson] };
    return { ...say(misses < MISSES_BEFORE_A_PERSON ? { text: words.missed } : offer), misses };
  }
  if (fit === 'two')
    return say({ text: words.whichOne, quickReplies: questionsOf(faqs.slice(0, 2)) });

  const { answer, screen, fact, category } = faq;
  const written = { text: answer, link: screen && screen !== 'chat' ? { screen } : undefined };
  // The answers about reaching a person only say how to ask for one, which has just been done.
  if (fact === 'person') return category === 'agent' ? handOff() : handOff(written);

  const related = others.filter((other) => other.category === category && !other.fact);
  return say({
    ...written,
    quickReplies: questionsOf(related.slice(0, MOST_FOLLOW_UPS)),
    ...(fact && (await lookUps[fact](context, question, words))),
  });
}

function say(...replies: Reply[]): AssistantTurn {
  const messages = replies.map((reply): Draft => ({ ...reply, sender: 'bot' }));
  return { state: 'bot', misses: 0, messages };
}

const questionsOf = (faqs: Answer[]) => faqs.map(({ question }) => question);
