import { HttpStatus, Injectable } from '@nestjs/common';
import { InjectEnvironment, type Environment } from '../../common/config/environment.js';
import { InjectDatabase, type Database } from '../../common/database/database.js';
import { ApiError } from '../../common/http/api-error.js';
import type { MagicLinkRequest, SignInResult } from './auth.schemas.js';
import { SessionsRepository } from './sessions.repository.js';
import { SignInTokensRepository, TOKEN_LIFETIME_MINUTES } from './sign-in-tokens.repository.js';
import { SignInMailer } from './sign-in.mailer.js';
import { UsersRepository } from './users.repository.js';

@Injectable()
export class SignInService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    @InjectEnvironment() private readonly environment: Environment,
    private readonly tokens: SignInTokensRepository,
    private readonly users: UsersRepository,
    private readonly sessions: SessionsRepository,
    private readonly mailer: SignInMailer,
  ) {}

  /** Never reads the users table, so neither the response nor its timing reveals an account. */
  async sendMagicLink(request: MagicLinkRequest): Promise<void> {
    const limit = this.environment.SIGN_IN_LIMIT_PER_ADDRESS;
    const token = await this.tokens.createToken(request.email, limit);
    if (!token) {
      throw new ApiError(
        HttpStatus.TOO_MANY_REQUESTS,
        'TOO_MANY_REQUESTS',
        `An address can request ${limit} links in ${TOKEN_LIFETIME_MINUTES} minutes.`,
        { retryAfterSeconds: TOKEN_LIFETIME_MINUTES * 60 },
      );
    }

    try {
      await this.mailer.sendLink(request, token);
    } catch (cause) {
      // An unsent link must not count towards the address's limit.
      await this.tokens.deleteToken(token);
      throw new ApiError(
        HttpStatus.SERVICE_UNAVAILABLE,
        'MAIL_UNAVAILABLE',
        'The SMTP server did not accept the message. Retry the request.',
        { cause },
      );
    }
  }

  /** Exchanges a sign-in token for a session. The first sign-in creates the account. */
  verifyToken(token: string): Promise<SignInResult> {
    return this.database.transaction(async (transaction) => {
      const email = await this.tokens.consumeToken(transaction, token);
      if (!email) {
        throw new ApiError(
          HttpStatus.GONE,
          'LINK_EXPIRED',
          'The token is unknown, used or expired.',
        );
      }
      const user = await this.users.findOrCreateUser(transaction, email);
      return { sessionToken: await this.sessions.createSession(transaction, user.id), user };
    });
  }
}
