// `npm test`. A build keeps one core busy and a suite leaves gaps, so each stage pairs the two.
import './support/preflight.ts';
import concurrently from 'concurrently';

const inApp = (script) => `npm run -s ${script} -w app`;
const inGaps = (command) => `nice -n 19 ${command}`;

const stages = [
  [inApp('messages')],
  ['npm:test:phone', inApp('build:web')],
  ['npm:test:api', inGaps(inApp('bundle:ios'))],
  ['npm:test:browser', inGaps(inApp('bundle:android'))],
];

for (const commands of stages) {
  await concurrently(commands, { group: true, prefix: 'none' }).result.catch(() => process.exit(1));
}
