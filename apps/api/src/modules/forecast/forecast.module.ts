import { Module } from '@nestjs/common';
import { RecordsModule } from '../records/records.module.js';
import { TidesModule } from '../tides/tides.module.js';
import { ForecastController } from './forecast.controller.js';
import { ForecastService } from './forecast.service.js';
import { MarineService } from './marine.service.js';

@Module({
  imports: [RecordsModule, TidesModule],
  controllers: [ForecastController],
  providers: [ForecastService, MarineService],
  exports: [MarineService],
})
export class ForecastModule {}
