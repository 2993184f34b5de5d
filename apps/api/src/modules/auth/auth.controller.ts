import { Body, Controller, Delete, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { Authentication } from '../../common/http/authentication.decorator.js';
import { SubmissionLimitGuard } from '../../common/http/submission-limit.guard.js';
import {
  magicLinkRequestSchema,
  signInResultSchema,
  verifyRequestSchema,
  type MagicLinkRequest,
  type SignInResult,
  type VerifyRequest,
} from './auth.schemas.js';
import { CurrentSession, type Session } from './session.js';
import { SessionsRepository } from './sessions.repository.js';
import { SignInService } from './sign-in.service.js';
import { UsersRepository } from './users.repository.js';

@Controller()
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsRepository,
    private readonly users: UsersRepository,
  ) {}

  @Post('auth/magic-link')
  @Authentication('public')
  @UseGuards(SubmissionLimitGuard)
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The SMTP server accepted the sign-in e-mail.' })
  sendMagicLink(@Body({ schema: magicLinkRequestSchema }) body: MagicLinkRequest): Promise<void> {
    return this.signIn.sendMagicLink(body);
  }

  @Post('auth/verify')
  @Authentication('public')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    description: 'A new session. An unknown, used or expired token gets 410 LINK_EXPIRED.',
    standardSchema: signInResultSchema,
  })
  verifyToken(@Body({ schema: verifyRequestSchema }) body: VerifyRequest): Promise<SignInResult> {
    return this.signIn.verifyToken(body.token);
  }

  @Delete('auth/session')
  @Authentication('required')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The session is revoked.' })
  deleteSession(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.deleteSession(session);
  }

  @Delete('account')
  @Authentication('required')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The user and all of their records are deleted.' })
  deleteAccount(@CurrentSession() session: Session): Promise<void> {
    return this.users.deleteUser(session.userId);
  }
}
