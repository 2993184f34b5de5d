import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import type { SessionRequest } from '../auth/session.js';

/** Whose share of the provider quota a request spends. */
export interface Requester {
  /** The user id, or the client address of an anonymous request. */
  id: string;
  isAnonymous: boolean;
}

export const CurrentRequester = createParamDecorator(
  (_data: unknown, context: ExecutionContext): Requester => {
    const { session, ip = '' } = context.switchToHttp().getRequest<SessionRequest>();
    return { id: session?.userId ?? normalizeIp(ip), isAnonymous: !session };
  },
);
