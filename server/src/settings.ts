import { z } from 'zod';

import { defaultLimits } from './limits.ts';
import { SetupError } from './setup-error.ts';
import { defaultTimeouts } from './timeouts.ts';

const secret = z.string().min(32, 'must have at least 32 characters');

const webAddress = z.url({ protocol: /^https?$/, error: 'must start with https:// or http://' });

export const variables = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  SESSION_SECRET: secret,
  SIM_KEY: secret,
  INTERNAL_TOKEN: secret,
  SPARE_SESSION_SECRET: secret.optional(),
  SPARE_SIM_KEY: secret.optional(),
  SPARE_INTERNAL_TOKEN: secret.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }),
  MAIL_FROM: z.string().optional(),
  PORTAL_URL_A: webAddress,
  PORTAL_URL_B: webAddress,
  TRUSTED_PROXIES: z.string().optional(),
  // Savings are found from the days of three whole cycles.
  USAGE_RETENTION_MONTHS: z.coerce.number('must be a number').int().min(3).max(1200).default(6),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = ReturnType<typeof toSettings> & {
  /** The folder of the built web app. Without it, only the API is served. */
  webRoot?: string;
};

export function toSettings(values: z.output<typeof variables>) {
  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    sessionSecret: values.SESSION_SECRET,
    simKey: values.SIM_KEY,
    internalToken: values.INTERNAL_TOKEN,
    /** While a secret is being replaced, its spare is accepted too, but never used. */
    accepted: {
      sessionSecrets: withSpare(values.SESSION_SECRET, values.SPARE_SESSION_SECRET),
      simKeys: withSpare(values.SIM_KEY, values.SPARE_SIM_KEY),
      internalTokens: withSpare(values.INTERNAL_TOKEN, values.SPARE_INTERNAL_TOKEN),
    },
    smtpUrl: values.SMTP_URL,
    mailFrom:
      values.MAIL_FROM ??
      `Area Business <noreply@${URL.parse(values.PORTAL_URL_A)?.hostname ?? 'localhost'}>`,
    portalUrls: { A: values.PORTAL_URL_A, B: values.PORTAL_URL_B },
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
    usageMonths: values.USAGE_RETENTION_MONTHS,
    limits: defaultLimits,
    /** For each endpoint, in each process. */
    maxRequestsInFlight: 500,
    timeouts: defaultTimeouts,
  };
}

function withSpare(current: string, spare: string | undefined): string[] {
  return spare ? [current, spare] : [current];
}

/** Validates environment variables, naming all that are missing or wrong. An empty one is unset. */
export function readVariables<Schema extends z.ZodObject>(schema: Schema, env: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = schema.safeParse(given);
  if (!error) return data;

  const faults = error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name} is wrong (${message})` : `${name} is missing`;
  });
  throw new SetupError(`Correct these settings, as .env.example describes: ${faults.join('; ')}.`);
}
