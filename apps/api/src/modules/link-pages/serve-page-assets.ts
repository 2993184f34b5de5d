import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { PUBLIC_DIRECTORY } from '../../common/public-directory.js';

const FONT_PATH = createRequire(import.meta.url).resolve(
  'pretendard-std/dist/web/variable/woff2/PretendardStdVariable.woff2',
);

export function servePageAssets(app: NestExpressApplication): void {
  app.useStaticAssets(PUBLIC_DIRECTORY, { prefix: '/assets', maxAge: '1d' });
  app.useStaticAssets(dirname(FONT_PATH), { prefix: '/assets/fonts', maxAge: '30d' });
}
