import { Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { InjectDatabase, type Database, type Transaction } from '../../common/database/database.js';
import { sessions } from './auth.table.js';
import { generateToken, hashToken } from './secret-token.js';
import type { Session } from './session.js';

const MAX_IDLE_DAYS = 365;

function getIdleCutoff(): string {
  return dayjs().subtract(MAX_IDLE_DAYS, 'day').toISOString();
}

@Injectable()
export class SessionsRepository {
  /** Prepared, because every authenticated request runs it. */
  private readonly activeSessionQuery;

  constructor(@InjectDatabase() private readonly database: Database) {
    this.activeSessionQuery = database
      .select()
      .from(sessions)
      .where(
        and(
          eq(sessions.tokenHash, sql.placeholder('tokenHash')),
          gt(sessions.lastUsedAt, sql.placeholder('idleCutoff')),
        ),
      )
      .prepare('find_active_session');
  }

  /** Returns the new session's token, of which only the hash is stored. */
  async createSession(transaction: Transaction, userId: string): Promise<string> {
    const token = generateToken();
    await transaction
      .insert(sessions)
      .values({ tokenHash: hashToken(token), userId, lastUsedAt: new Date().toISOString() });
    return token;
  }

  /** Finds the session of `token` and extends its life, with at most one write a day. */
  async resumeSession(token: string): Promise<Session | undefined> {
    const tokenHash = hashToken(token);
    const [session] = await this.activeSessionQuery.execute({
      tokenHash,
      idleCutoff: getIdleCutoff(),
    });
    if (session && dayjs().diff(session.lastUsedAt, 'hour') >= 24) {
      await this.database
        .update(sessions)
        .set({ lastUsedAt: new Date().toISOString() })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return session;
  }

  async deleteSession({ tokenHash }: Session): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }

  async purgeExpired(): Promise<void> {
    await this.database.delete(sessions).where(lte(sessions.lastUsedAt, getIdleCutoff()));
  }
}
