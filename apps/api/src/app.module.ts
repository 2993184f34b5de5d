import { Module, type DynamicModule, type ModuleMetadata } from '@nestjs/common';
import { CommonModule } from './common/common.module.js';
import type { Environment } from './common/config/environment.js';
import type { Logger } from './common/logging/logger.js';
import { AuthModule } from './modules/auth/auth.module.js';
import { BeachesModule } from './modules/beaches/beaches.module.js';
import { FeedbackModule } from './modules/feedback/feedback.module.js';
import { ForecastModule } from './modules/forecast/forecast.module.js';
import { HealthModule } from './modules/health/health.module.js';
import { LinkPagesModule } from './modules/link-pages/link-pages.module.js';
import { PurgeModule } from './modules/purge/purge.module.js';
import { RecordsModule } from './modules/records/records.module.js';
import { SharedPlansModule } from './modules/shared-plans/shared-plans.module.js';
import { TideTablesModule } from './modules/tides/tables/tide-tables.module.js';
import { TownsModule } from './modules/towns/towns.module.js';
import type { WeatherProvider } from './modules/weather-provider/weather-provider.js';
import { WeatherProviderModule } from './modules/weather-provider/weather-provider.module.js';
import { WindGridModule } from './modules/wind-grid/wind-grid.module.js';

export interface AppOptions {
  environment: Environment;
  logger: Logger;
  /** Replaces Open-Meteo. */
  weatherProvider?: WeatherProvider;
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
        WeatherProviderModule.register(options.weatherProvider),
        HealthModule,
        ForecastModule,
        TideTablesModule,
        WindGridModule,
        AuthModule,
        RecordsModule,
        SharedPlansModule,
        FeedbackModule,
        LinkPagesModule,
        PurgeModule,
        BeachesModule,
        TownsModule,
        ...(options.extraModules ?? []),
      ],
    };
  }
}
