import { Inject } from '@nestjs/common';
import { z } from 'zod';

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

  OPEN_METEO_FORECAST_URL: httpUrl.default('https://api.open-meteo.com/v1/forecast'),
  OPEN_METEO_MARINE_URL: httpUrl.default('https://marine-api.open-meteo.com/v1/marine'),
  OPEN_METEO_API_KEY: z.string().optional(),
  PROVIDER_TIMEOUT_MS: positiveInteger.default(8000),
});

export type Environment = z.infer<typeof environmentSchema>;
export type EnvironmentVariables = Record<string, string | undefined>;

export const ENVIRONMENT = Symbol('ENVIRONMENT');
export const InjectEnvironment = () => Inject(ENVIRONMENT);

/** Validates `variables`. An empty value counts as unset, as in a copied .env.example. */
export function parseEnvironment(variables: EnvironmentVariables): Environment {
  const setVariables = Object.entries(variables).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
