import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { InjectEnvironment, type Environment } from '../../common/config/environment.js';
import { PUBLIC_DIRECTORY } from '../../common/public-directory.js';
import type { MagicLinkRequest } from './auth.schemas.js';
import { renderSignInEmail } from './sign-in-email.template.js';

/** Attached, because many mail clients block remote images. */
const HEADER_IMAGE = { path: join(PUBLIC_DIRECTORY, 'email-header.png'), cid: 'header@sandglass' };

@Injectable()
export class SignInMailer {
  private readonly transport;

  constructor(@InjectEnvironment() private readonly environment: Environment) {
    this.transport = createTransport({
      url: environment.SMTP_URL,
      dnsTimeout: environment.SMTP_TIMEOUT_MS,
      connectionTimeout: environment.SMTP_TIMEOUT_MS,
      greetingTimeout: environment.SMTP_TIMEOUT_MS,
      socketTimeout: environment.SMTP_TIMEOUT_MS,
    });
  }

  async sendLink({ email, language }: MagicLinkRequest, token: string): Promise<void> {
    const { MAIL_FROM, PUBLIC_URL, SIGN_IN_URL = `${PUBLIC_URL}/sign-in` } = this.environment;
    await this.transport.sendMail({
      from: MAIL_FROM,
      to: email,
      headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
      attachments: [HEADER_IMAGE],
      ...renderSignInEmail({
        language,
        link: `${SIGN_IN_URL}?token=${token}`,
        headerImageUrl: `cid:${HEADER_IMAGE.cid}`,
      }),
    });
  }
}
