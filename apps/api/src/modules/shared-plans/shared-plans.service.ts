import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { InjectEnvironment, type Environment } from '../../common/config/environment.js';
import { InjectDatabase, type Database } from '../../common/database/database.js';
import { lockUser } from '../auth/lock-user.js';
import { idSchema } from '../records/record-fields.schema.js';
import type { SharedPlan, SharedPlanInput } from './shared-plans.schemas.js';
import { sharedPlans } from './shared-plans.table.js';

const PLAN_LIFETIME_HOURS = 30 * 24;
const EXPIRED_TOKEN_RETENTION_DAYS = 365;

@Injectable()
export class SharedPlansService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    @InjectEnvironment() private readonly environment: Environment,
  ) {}

  async createPlan(content: SharedPlanInput, ownerId?: string): Promise<SharedPlan> {
    const now = dayjs();
    const link = {
      token: randomUUID(),
      createdAt: now.toISOString(),
      expiresAt: now.add(PLAN_LIFETIME_HOURS, 'hour').toISOString(),
    };
    await this.database.transaction(async (transaction) => {
      if (ownerId) await lockUser(transaction, ownerId);
      await transaction.insert(sharedPlans).values({ ...link, ownerId, content });
    });
    return { ...link, ...content, url: this.buildUrl(link.token) };
  }

  async findPlan(token: string): Promise<SharedPlan | 'expired' | 'unknown'> {
    if (!idSchema.safeParse(token).success) return 'unknown';
    const [row] = await this.database
      .select()
      .from(sharedPlans)
      .where(eq(sharedPlans.token, token));
    if (!row) return 'unknown';

    const { ownerId, content, ...link } = row;
    if (!content || !dayjs().isBefore(link.expiresAt)) return 'expired';
    return { ...link, ...content, url: this.buildUrl(link.token) };
  }

  async purgeExpired(): Promise<void> {
    const retentionCutoff = dayjs().subtract(EXPIRED_TOKEN_RETENTION_DAYS, 'day').toISOString();
    await this.database.delete(sharedPlans).where(lte(sharedPlans.expiresAt, retentionCutoff));
    await this.database
      .update(sharedPlans)
      .set({ ownerId: null, content: null })
      .where(
        and(lte(sharedPlans.expiresAt, new Date().toISOString()), isNotNull(sharedPlans.content)),
      );
  }

  private buildUrl(token: string): string {
    return `${this.environment.PUBLIC_URL}/plan/${token}`;
  }
}
