import { Controller, Get, HttpStatus, Param, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { Clock, Mail, SlidersHorizontal, Sparkles, Unlink } from 'lucide-static';
import { InjectEnvironment, type Environment } from '../../common/config/environment.js';
import { Authentication } from '../../common/http/authentication.decorator.js';
import { SharedPlansService } from '../shared-plans/shared-plans.service.js';
import { renderLinkPage, type LinkPageContent } from './link-page.template.js';
import { selectPageLocale } from './page-locale.js';
import { parseQuickSetup } from './quick-setup.js';
import { listRoutineLines } from './routine-lines.js';

function readQuery(request: Request): URLSearchParams {
  return new URLSearchParams(/\?(.*)/.exec(request.originalUrl)?.[1]);
}

function formatDate(localDate: string, locale: string): string {
  return new Date(localDate).toLocaleDateString(locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
}

/** The pages that a link shows when the system does not hand it to the app. */
@Controller()
@Authentication('public')
@ApiExcludeController()
export class LinkPagesController {
  constructor(
    @InjectEnvironment() private readonly environment: Environment,
    private readonly sharedPlans: SharedPlansService,
  ) {}

  /** Does not look the token up: mail scanners fetch links, and must not consume it. */
  @Get('sign-in')
  showSignInPage(@Req() request: Request, @Res() response: Response): void {
    const { texts } = selectPageLocale(request);
    const token = readQuery(request).get('token');
    if (token) {
      this.sendPage(response, {
        ...texts.signIn,
        icon: Mail,
        appPath: `sign-in?token=${encodeURIComponent(token)}`,
      });
    } else {
      this.sendPage(response.status(HttpStatus.BAD_REQUEST), {
        ...texts.signInIncomplete,
        icon: Unlink,
        isWarning: true,
        appPath: 'sign-in',
      });
    }
  }

  @Get('plan/:token')
  async showPlanPage(
    @Param('token') token: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const { texts, locale } = selectPageLocale(request);
    const plan = await this.sharedPlans.findPlan(token);
    if (plan === 'unknown') {
      this.sendPage(response.status(HttpStatus.NOT_FOUND), {
        ...texts.planUnknown,
        icon: Unlink,
        isWarning: true,
        appPath: '',
      });
    } else if (plan === 'expired') {
      this.sendPage(response.status(HttpStatus.GONE), {
        ...texts.planExpired,
        icon: Clock,
        isWarning: true,
        appPath: '',
      });
    } else {
      this.sendPage(response, {
        ...texts.plan,
        icon: Sparkles,
        title: plan.placeSnapshot.name,
        date: formatDate(plan.date, locale),
        routineLines: listRoutineLines(plan.routineSnapshot, texts, locale),
        appPath: `plan/${plan.token}`,
      });
    }
  }

  @Get('setup')
  showSetupPage(@Req() request: Request, @Res() response: Response): void {
    const { texts, locale } = selectPageLocale(request);
    const query = readQuery(request);
    const setup = parseQuickSetup(query);
    this.sendPage(response, {
      ...texts.setup,
      icon: SlidersHorizontal,
      title: setup.name ?? texts.setup.title,
      routineLines: listRoutineLines(setup, texts, locale),
      // Not every deep-link parser decodes "+" as a space.
      appPath: `setup?${query.toString().replaceAll('+', '%20')}`,
    });
  }

  private sendPage(response: Response, content: LinkPageContent): void {
    const html = renderLinkPage({
      ...content,
      ...selectPageLocale(response.req),
      publicUrl: this.environment.PUBLIC_URL,
      appUrl: this.environment.APP_URL,
      appStoreUrl: this.environment.APP_STORE_URL,
      playStoreUrl: this.environment.PLAY_STORE_URL,
    });
    response.set('Cache-Control', 'no-store').send(html);
  }
}
