import { Body, Controller, Get, HttpStatus, Param, Post, UseGuards } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { ApiError } from '../../common/http/api-error.js';
import { Authentication } from '../../common/http/authentication.decorator.js';
import { SubmissionLimitGuard } from '../../common/http/submission-limit.guard.js';
import { CurrentSession, type Session } from '../auth/session.js';
import {
  sharedPlanInputSchema,
  sharedPlanSchema,
  tokenParamsSchema,
  type SharedPlan,
  type SharedPlanInput,
  type TokenParams,
} from './shared-plans.schemas.js';
import { SharedPlansService } from './shared-plans.service.js';

@Controller('shared-plans')
export class SharedPlansController {
  constructor(private readonly sharedPlans: SharedPlansService) {}

  @Post()
  @Authentication('optional')
  @UseGuards(SubmissionLimitGuard)
  @ApiCreatedResponse({
    description: 'The plan, whose link is valid for 30 days.',
    standardSchema: sharedPlanSchema,
  })
  createSharedPlan(
    @Body({ schema: sharedPlanInputSchema }) body: SharedPlanInput,
    @CurrentSession() session?: Session,
  ): Promise<SharedPlan> {
    return this.sharedPlans.createPlan(body, session?.userId);
  }

  @Get(':token')
  @Authentication('public')
  @ApiOkResponse({
    description: 'The plan; otherwise 404 SHARED_PLAN_NOT_FOUND or 410 SHARED_PLAN_EXPIRED.',
    standardSchema: sharedPlanSchema,
  })
  async getSharedPlan(
    @Param({ schema: tokenParamsSchema }) { token }: TokenParams,
  ): Promise<SharedPlan> {
    const plan = await this.sharedPlans.findPlan(token);
    if (plan === 'unknown') {
      throw new ApiError(HttpStatus.NOT_FOUND, 'SHARED_PLAN_NOT_FOUND', 'No plan has this token.');
    }
    if (plan === 'expired') {
      throw new ApiError(HttpStatus.GONE, 'SHARED_PLAN_EXPIRED', 'The plan has expired.');
    }
    return plan;
  }
}
