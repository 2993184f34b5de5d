import type { NestExpressApplication } from '@nestjs/platform-express';
import { DATABASE } from './common/database/database.js';
import { loadBundledData } from './modules/beaches/load-bundled-data.js';

/** Loads the bundled beaches and towns, so that no request finds them missing, and then listens. */
export async function startServer(app: NestExpressApplication, port: number): Promise<void> {
  await loadBundledData(app.get(DATABASE));
  app.enableShutdownHooks();
  await app.listen(port);
}
