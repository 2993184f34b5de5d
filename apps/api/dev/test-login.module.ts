import { Body, Controller, HttpCode, HttpStatus, Module, Post } from '@nestjs/common';
import { z } from 'zod';
import { Authentication } from '../src/common/http/authentication.decorator.js';
import { AuthModule } from '../src/modules/auth/auth.module.js';
import { emailSchema } from '../src/modules/auth/auth.schemas.js';
import { SignInTokensRepository } from '../src/modules/auth/sign-in-tokens.repository.js';

const testLoginSchema = z.object({ email: emailSchema });

@Controller('dev')
@Authentication('public')
class TestLoginController {
  constructor(private readonly tokens: SignInTokensRepository) {}

  /** Returns the token that the e-mail would carry, for `POST /auth/verify`. */
  @Post('sign-in-token')
  @HttpCode(HttpStatus.OK)
  async createSignInToken(
    @Body({ schema: testLoginSchema }) { email }: z.infer<typeof testLoginSchema>,
  ) {
    return { token: await this.tokens.createToken(email, Infinity) };
  }
}

@Module({ imports: [AuthModule], controllers: [TestLoginController] })
export class TestLoginModule {}
