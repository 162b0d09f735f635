import { lineKinds, lineStatuses } from '@telecom/contract/features/lines/rules';
import type { LineFilter } from '@telecom/contract/features/lines/schemas';
import { withoutSeparators } from '@telecom/contract/phone';
import { expressionBuilder, sql } from 'kysely';

import type { Tables } from '../../db/tables.ts';

const eb = expressionBuilder<Tables, 'lineDirectory'>();

/** The trigram index finds a shorter text only at the start of a word. */
const TRIGRAM = 3;

/** Fewer digits than this would turn up by chance in many ICCIDs. */
const PART_OF_ICCID = 5;

/** What a filter means, as a condition on `lineDirectory`. It says nothing of who may see a line. */
export function matchesFilter({ q, kind, status, costCentre }: LineFilter) {
  const inGroup = eb.and({
    'lineDirectory.kind': kind,
    'lineDirectory.status': status,
    'lineDirectory.costCentre': costCentre,
  });
  return q ? inGroup.and(matchesSearch(q)) : inGroup;
}

function matchesSearch(typed: string) {
  const compact = withoutSeparators(typed);
  if (/^[+\d]\d*$/.test(compact)) return matchesNumber(compact);

  const words = typed.normalize().match(/[\p{L}\p{N}]+/gu);
  if (!words) return eb.lit(false);
  return eb.and(words.map((word) => (word.length < TRIGRAM ? startsAWord(word) : contains(word))));
}

function matchesNumber(digits: string) {
  if ('+39'.startsWith(digits)) return eb.lit(true);
  if (digits.startsWith('+39')) return startsTheNumber(digits);
  if (digits.startsWith('+')) return eb.lit(false);

  // 39 and 0039 may be the country code, or just digits from within a number.
  const [, national] = /^(?:00)?39(\d{3,})$/.exec(digits) ?? [];
  return national ? contains(digits).or(startsAWord(national)) : contains(digits);
}

/** Listing every kind and status lets the index by number serve, since they come first in it. */
function startsTheNumber(digits: string) {
  return eb('lineDirectory.number', 'like', `${digits}%`)
    .and('lineDirectory.kind', 'in', lineKinds)
    .and('lineDirectory.status', 'in', lineStatuses);
}

function contains(text: string) {
  const rest = text.length < PART_OF_ICCID ? '%#%' : '%';
  return eb(
    'lineDirectory.searchText',
    'like',
    sql<string>`'%' || plain_words(${text}) || ${rest}`,
  );
}

const startsAWord = (text: string) =>
  eb('lineDirectory.searchText', 'like', sql<string>`'% ' || plain_words(${text}) || '%'`);
