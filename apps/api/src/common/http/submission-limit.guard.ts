import { HttpStatus, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import {
  hours,
  InjectThrottlerStorage,
  normalizeIp,
  type ThrottlerStorage,
} from '@nestjs/throttler';
import type { Request } from 'express';
import { InjectEnvironment, type Environment } from '../config/environment.js';
import { ApiError } from './api-error.js';

/** An hourly limit per client, for routes on which anyone can store a row or send an e-mail. */
@Injectable()
export class SubmissionLimitGuard implements CanActivate {
  constructor(
    @InjectThrottlerStorage() private readonly storage: ThrottlerStorage,
    @InjectEnvironment() private readonly environment: Environment,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { ip = '' } = context.switchToHttp().getRequest<Request>();
    const key = `${context.getHandler().name}:${normalizeIp(ip)}`;
    const limit = this.environment.SUBMISSION_LIMIT_PER_HOUR;
    const usage = await this.storage.increment(key, hours(1), limit, hours(1), 'submission');
    if (usage.isBlocked) {
      throw new ApiError(
        HttpStatus.TOO_MANY_REQUESTS,
        'TOO_MANY_REQUESTS',
        `This route accepts ${limit} requests per client and hour.`,
        { retryAfterSeconds: usage.timeToBlockExpire },
      );
    }
    return true;
  }
}
