import { Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { InjectDatabase, type Database, type Transaction } from '../../common/database/database.js';
import { signInTokens } from './auth.table.js';
import { generateToken, hashToken } from './secret-token.js';

export const TOKEN_LIFETIME_MINUTES = 15;

function isUnexpired() {
  return gt(signInTokens.expiresAt, new Date().toISOString());
}

@Injectable()
export class SignInTokensRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns a new token, or undefined if `email` already has `maxTokenCount` unexpired ones. */
  createToken(email: string, maxTokenCount: number): Promise<string | undefined> {
    return this.database.transaction(async (transaction) => {
      // The address may have no row to lock yet.
      await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`);
      const tokenCount = await transaction.$count(
        signInTokens,
        and(eq(signInTokens.email, email), isUnexpired()),
      );
      if (tokenCount >= maxTokenCount) return undefined;

      const token = generateToken();
      const expiresAt = dayjs().add(TOKEN_LIFETIME_MINUTES, 'minute').toISOString();
      await transaction
        .insert(signInTokens)
        .values({ tokenHash: hashToken(token), email, expiresAt });
      return token;
    });
  }

  /** Marks `token` as used and returns its address. Of concurrent calls, only one gets it. */
  async consumeToken(transaction: Transaction, token: string): Promise<string | undefined> {
    const [row] = await transaction
      .update(signInTokens)
      .set({ isUsed: true })
      .where(
        and(
          eq(signInTokens.tokenHash, hashToken(token)),
          eq(signInTokens.isUsed, false),
          isUnexpired(),
        ),
      )
      .returning({ email: signInTokens.email });
    return row?.email;
  }

  async deleteToken(token: string): Promise<void> {
    await this.database.delete(signInTokens).where(eq(signInTokens.tokenHash, hashToken(token)));
  }

  async purgeExpired(): Promise<void> {
    await this.database
      .delete(signInTokens)
      .where(lte(signInTokens.expiresAt, new Date().toISOString()));
  }
}
