import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import helmet from 'helmet';
import { AppModule, type AppOptions } from './app.module.js';
import { createNestLogger } from './common/logging/logger.js';
import { createRequestLogger } from './common/logging/request-logger.js';
import { servePageAssets } from './modules/link-pages/serve-page-assets.js';

export const MAX_BODY_BYTES = 256 * 1024;

/** Migrates the database and builds the HTTP application, which is not yet listening. */
export async function createApp(options: AppOptions): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(options), {
    abortOnError: false,
    bodyParser: false,
    logger: createNestLogger(options.logger),
  });
  app.set('trust proxy', options.environment.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(options.logger), helmet(), compression());
  app.useBodyParser('json', { limit: MAX_BODY_BYTES });
  servePageAssets(app);
  return app;
}
