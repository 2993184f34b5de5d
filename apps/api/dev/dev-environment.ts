import { z } from 'zod';
import {
  parseEnvironment,
  type Environment,
  type EnvironmentVariables,
} from '../src/common/config/environment.js';

/** Values for the settings that production requires. Tests and scripts use them too. */
export const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/sandglass',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Sandglass <sign-in@sandglass.example>',
  PUBLIC_URL: 'http://localhost:3000',
};

/** The simulated provider has no quota to protect. */
export const UNLIMITED_PROVIDER = {
  PROVIDER_CONCURRENCY: '100',
  PROVIDER_QUOTA_PER_MINUTE: '1000000000',
  PROVIDER_QUOTA_PER_HOUR: '1000000000',
  PROVIDER_QUOTA_PER_DAY: '1000000000',
};

export function parseDevEnvironment(variables: EnvironmentVariables): Environment {
  return parseEnvironment({ ...DEV_DEFAULTS, ...variables });
}

const inboxPortsSchema = z.object({
  INBOX_WEB_PORT: z.coerce.number().int().default(1080),
  INBOX_SMTP_PORT: z.coerce.number().int().default(1025),
});

export function parseInboxPorts(variables: EnvironmentVariables) {
  return inboxPortsSchema.parse(variables);
}
