import { Module, type DynamicModule, type ModuleMetadata } from '@nestjs/common';
import { CommonModule } from './common/common.module.js';
import type { Environment } from './common/config/environment.js';
import type { Logger } from './common/logging/logger.js';
import { HealthModule } from './modules/health/health.module.js';

export interface AppOptions {
  environment: Environment;
  logger: Logger;
  /** Modules that an entry point adds to the product's own. */
  extraModules?: ModuleMetadata['imports'];
}

@Module({})
export class AppModule {
  static register(options: AppOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [
        CommonModule.register(options.environment, options.logger),
        HealthModule,
        ...(options.extraModules ?? []),
      ],
    };
  }
}
