// A server for one test alone, which changes its data through the panel.
import { onStopSignal } from '@telecom/server/stop-signal';

import { startTestWorld } from '../support/test-world.ts';

const world = await startTestWorld();
onStopSignal(() => world.close());
const { line, token, user, deviceKey } = await world.given.employee();
process.send({
  url: world.url,
  panelUrl: world.panelUrl,
  line,
  session: { token, user, deviceKey },
});
