import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectDatabase, type Database } from '../../common/database/database.js';
import { lockUser } from '../auth/lock-user.js';
import type { FeedbackInput, FeedbackReceipt } from './feedback.schemas.js';
import { feedback } from './feedback.table.js';

@Injectable()
export class FeedbackRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async saveFeedback(input: FeedbackInput, userId?: string): Promise<FeedbackReceipt> {
    const receipt = { id: input.id ?? randomUUID(), createdAt: new Date().toISOString() };
    await this.database.transaction(async (transaction) => {
      if (userId) await lockUser(transaction, userId);
      await transaction
        .insert(feedback)
        .values({ ...input, ...receipt, userId })
        .onConflictDoNothing();
    });
    return receipt;
  }
}
