import { Inject } from '@nestjs/common';
import { z } from 'zod';
import { StartupError } from '../startup-error.js';

const positiveInteger = z.coerce.number().int().positive();
const httpUrl = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  /** Number of reverse proxies whose X-Forwarded-For entries identify the client. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  /** Per client address, route and process. */
  RATE_LIMIT_PER_MINUTE: positiveInteger.default(600),
  /** Per client address and process, for each of: sign-in e-mails, shared plans, feedback. */
  SUBMISSION_LIMIT_PER_HOUR: positiveInteger.default(100),
  /** Sign-in e-mails per e-mail address in 15 minutes, across all processes. */
  SIGN_IN_LIMIT_PER_ADDRESS: positiveInteger.default(5),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SMTP_TIMEOUT_MS: positiveInteger.default(8000),
  MAIL_FROM: z.string(),

  /** The origin of the links that this server hands out. */
  PUBLIC_URL: httpUrl.transform((url) => new URL(url).origin),
  /** Replaces `PUBLIC_URL/sign-in` in the sign-in e-mail. */
  SIGN_IN_URL: z.url().optional(),
  /** What "Open in Sandglass" prefixes to a link page's path. */
  APP_URL: z.string().endsWith('/').default('sandglass://'),
  APP_STORE_URL: httpUrl.optional(),
  PLAY_STORE_URL: httpUrl.optional(),
  APPLE_APP_ID: z.string().optional(),
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim()))
    .optional(),

  OPEN_METEO_FORECAST_URL: httpUrl.default('https://api.open-meteo.com/v1/forecast'),
  OPEN_METEO_MARINE_URL: httpUrl.default('https://marine-api.open-meteo.com/v1/marine'),
  OPEN_METEO_API_KEY: z.string().optional(),
  PROVIDER_TIMEOUT_MS: positiveInteger.default(8000),
  /** Per endpoint and process. The free tier refuses more than five pending requests. */
  PROVIDER_CONCURRENCY: positiveInteger.default(2),
  /** The free tier's limits. The daily default keeps a 31-day month under its 300,000 calls. */
  PROVIDER_QUOTA_PER_MINUTE: positiveInteger.default(600),
  PROVIDER_QUOTA_PER_HOUR: positiveInteger.default(5000),
  PROVIDER_QUOTA_PER_DAY: positiveInteger.default(9600),
});

export type Environment = z.infer<typeof environmentSchema>;
export type EnvironmentVariables = Record<string, string | undefined>;

export const ENVIRONMENT = Symbol('ENVIRONMENT');
export const InjectEnvironment = () => Inject(ENVIRONMENT);

/** Validates `variables`. An empty value counts as unset, as in a copied .env.example. */
export function parseEnvironment(variables: EnvironmentVariables): Environment {
  const setVariables = Object.entries(variables).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables), {
    error: ({ input }) => (input === undefined ? 'Required' : undefined),
  });
  if (!result.success) {
    throw new StartupError(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
