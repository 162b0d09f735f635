// A further server process on the database of a test's world.
import { readDevVariables } from '../../dev/variables.ts';
import { startWorld } from '../../dev/world.ts';

const { url } = await startWorld({ ...readDevVariables(), HOST: '127.0.0.1', PORT: 0 });
console.log(`Serving ${url}`);
