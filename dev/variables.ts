import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { readVariables, variables } from '@telecom/server/settings';
import { z } from 'zod';

const devVariables = variables
  .partial({ SMTP_URL: true, PORTAL_URL_A: true, PORTAL_URL_B: true })
  .extend({
    PANEL_PORT: variables.shape.PORT.unwrap().default(3001),
    INTERNAL_TOKEN: z.string(),
    LOG_LEVEL: variables.shape.LOG_LEVEL.unwrap().default('warn'),
  });

export type DevVariables = z.output<typeof devVariables>;

/** The environment, over `.env`, over `defaults.env`. */
export function readDevVariables(): DevVariables {
  const layers = [readEnvFile('defaults.env'), readEnvFile('../.env'), process.env];
  const given = layers.flatMap((layer) => Object.entries(layer)).filter(([, value]) => value);
  return readVariables(devVariables, Object.fromEntries(given));
}

function readEnvFile(name: string) {
  const path = join(import.meta.dirname, name);
  return existsSync(path) ? parseEnv(readFileSync(path, 'utf8')) : {};
}
