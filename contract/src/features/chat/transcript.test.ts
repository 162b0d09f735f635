import { expect, test } from 'vitest';

import { mergeTranscripts } from './transcript.ts';

const view = (stateVersion, ...seqs) => ({ stateVersion, messages: seqs.map((seq) => ({ seq })) });

test.each([
  ['a late reply takes nothing away', view(2, 1, 2, 3), view(1, 1, 2), view(2, 1, 2, 3)],
  ['an earlier page goes in front', view(1, 3, 4), view(1, 1, 2), view(1, 1, 2, 3, 4)],
  ['what lies before a gap is dropped', view(1, 1, 2), view(3, 7, 8), view(3, 7, 8)],
])('%s', (_, one, other, merged) => {
  expect(mergeTranscripts(one, other)).toEqual(merged);
  expect(mergeTranscripts(other, one)).toEqual(merged);
});
