import { Module } from '@nestjs/common';
import { BeachesController } from './beaches.controller.js';
import { BeachesRepository } from './beaches.repository.js';

@Module({
  controllers: [BeachesController],
  providers: [BeachesRepository],
  exports: [BeachesRepository],
})
export class BeachesModule {}
