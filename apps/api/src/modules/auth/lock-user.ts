import { eq } from 'drizzle-orm';
import type { Transaction } from '../../common/database/database.js';
import { users } from './auth.table.js';
import { createUnauthorizedError } from './session.js';

/**
 * Serialises a user's writes until `transaction` ends, so that limits and tombstones hold under
 * concurrent requests. Throws 401 if the account was deleted after the guard accepted the request.
 */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw createUnauthorizedError();
}
