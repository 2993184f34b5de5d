import { Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import { InjectDatabase, type Database, type Transaction } from '../../common/database/database.js';
import type { SignInResult } from './auth.schemas.js';
import { signInTokens, users } from './auth.table.js';

@Injectable()
export class UsersRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async findOrCreateUser(transaction: Transaction, email: string): Promise<SignInResult['user']> {
    const [user] = await transaction
      .insert(users)
      .values({ email, createdAt: new Date().toISOString() })
      // Unlike DO NOTHING, DO UPDATE returns the existing row.
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ id: users.id, email: users.email });
    if (!user) throw new Error('The upsert into users returned no row.');
    return user;
  }

  /** Sign-in tokens are keyed by address; all other rows follow the user by cascade. */
  async deleteUser(userId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const emailQuery = transaction
        .select({ email: users.email })
        .from(users)
        .where(eq(users.id, userId));
      await transaction.delete(signInTokens).where(inArray(signInTokens.email, emailQuery));
      await transaction.delete(users).where(eq(users.id, userId));
    });
  }
}
