import { createHash } from 'node:crypto';
import type { Environment } from '../../common/config/environment.js';
import { DAY_MS, floorToPeriod, HOUR_MS, MINUTE_MS } from '../../common/time/durations.js';
import type { Requester } from './requester.decorator.js';

/** The rest of each period's quota is reserved for signed-in users and their saved places. */
const ANONYMOUS_SHARE = 0.5;
/** Of the daily quota, for one account or one anonymous address. */
const REQUESTER_SHARE = 0.2;

export interface Budget {
  scope: string;
  limit: number;
  /** The end of the budget's current UTC period. */
  expiresAt: Date;
}

function createBudget(scope: string, limit: number, periodMs: number): Budget {
  return { scope, limit, expiresAt: new Date(floorToPeriod(Date.now(), periodMs) + periodMs) };
}

/** The budgets that a provider request is charged to, in a fixed order that prevents deadlocks. */
export function listBudgets(environment: Environment, requester: Requester): Budget[] {
  const totalBudgets = [
    createBudget('minute', environment.PROVIDER_QUOTA_PER_MINUTE, MINUTE_MS),
    createBudget('hour', environment.PROVIDER_QUOTA_PER_HOUR, HOUR_MS),
    createBudget('day', environment.PROVIDER_QUOTA_PER_DAY, DAY_MS),
  ];
  const anonymousBudgets = totalBudgets.map(({ scope, limit, expiresAt }) => ({
    scope: `anonymous:${scope}`,
    limit: limit * ANONYMOUS_SHARE,
    expiresAt,
  }));
  const requesterBudget = createBudget(
    `requester:${createHash('sha256').update(requester.id).digest('base64url')}`,
    environment.PROVIDER_QUOTA_PER_DAY * REQUESTER_SHARE,
    DAY_MS,
  );
  return [...totalBudgets, ...(requester.isAnonymous ? anonymousBudgets : []), requesterBudget];
}
