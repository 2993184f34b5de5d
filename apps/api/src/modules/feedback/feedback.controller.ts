import { Body, Controller, Post, UseGuards } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import { Authentication } from '../../common/http/authentication.decorator.js';
import { SubmissionLimitGuard } from '../../common/http/submission-limit.guard.js';
import { CurrentSession, type Session } from '../auth/session.js';
import { FeedbackRepository } from './feedback.repository.js';
import {
  feedbackInputSchema,
  feedbackReceiptSchema,
  type FeedbackInput,
  type FeedbackReceipt,
} from './feedback.schemas.js';

@Controller('feedback')
export class FeedbackController {
  constructor(private readonly feedback: FeedbackRepository) {}

  @Post()
  @Authentication('optional')
  @UseGuards(SubmissionLimitGuard)
  @ApiCreatedResponse({
    description: 'The feedback is stored.',
    standardSchema: feedbackReceiptSchema,
  })
  sendFeedback(
    @Body({ schema: feedbackInputSchema }) body: FeedbackInput,
    @CurrentSession() session?: Session,
  ): Promise<FeedbackReceipt> {
    return this.feedback.saveFeedback(body, session?.userId);
  }
}
