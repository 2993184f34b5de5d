import { Module } from '@nestjs/common';
import { ForecastModule } from '../../forecast/forecast.module.js';
import { TidesModule } from '../tides.module.js';
import { TideTablesController } from './tide-tables.controller.js';
import { TideTablesService } from './tide-tables.service.js';

/** Separate from `TidesModule`, which `ForecastModule` imports. */
@Module({
  imports: [TidesModule, ForecastModule],
  controllers: [TideTablesController],
  providers: [TideTablesService],
})
export class TideTablesModule {}
