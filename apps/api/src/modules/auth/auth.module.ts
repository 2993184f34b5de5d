import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AuthController } from './auth.controller.js';
import { SessionGuard } from './session.guard.js';
import { SessionsRepository } from './sessions.repository.js';
import { SignInTokensRepository } from './sign-in-tokens.repository.js';
import { SignInMailer } from './sign-in.mailer.js';
import { SignInService } from './sign-in.service.js';
import { UsersRepository } from './users.repository.js';

@Module({
  controllers: [AuthController],
  providers: [
    SessionsRepository,
    SignInMailer,
    SignInService,
    SignInTokensRepository,
    UsersRepository,
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
  exports: [SessionsRepository, SignInTokensRepository],
})
export class AuthModule {}
