import { onStopSignal } from '@telecom/server/stop-signal';

import { startDemo } from '../../dev/demo/demo.ts';
import { startTestWorld } from '../support/test-world.ts';

const world = await startTestWorld();
onStopSignal(() => world.close());
await startDemo(world);
process.send(world.url);
