import { Module } from '@nestjs/common';
import { TidesService } from './tides.service.js';

@Module({ providers: [TidesService], exports: [TidesService] })
export class TidesModule {}
