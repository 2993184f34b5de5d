import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthenticationMetadata } from '../../common/http/authentication.decorator.js';
import { createUnauthorizedError, type SessionRequest } from './session.js';
import { SessionsRepository } from './sessions.repository.js';

/**
 * A route without `@Authentication` requires a session. On an `optional` route an invalid token
 * counts as none, so a revoked session still gets forecasts.
 */
@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsRepository,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const mode = this.reflector.getAllAndOverride(AuthenticationMetadata, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (mode === 'public') return true;

    const request = context.switchToHttp().getRequest<SessionRequest>();
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (token) request.session = await this.sessions.resumeSession(token);
    if (!request.session && mode !== 'optional') throw createUnauthorizedError();
    return true;
  }
}
