import { Module } from '@nestjs/common';
import { FeedbackController } from './feedback.controller.js';
import { FeedbackRepository } from './feedback.repository.js';

@Module({ controllers: [FeedbackController], providers: [FeedbackRepository] })
export class FeedbackModule {}
