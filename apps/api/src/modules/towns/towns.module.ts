import { Module } from '@nestjs/common';
import { BeachesModule } from '../beaches/beaches.module.js';
import { TownsController } from './towns.controller.js';
import { TownsService } from './towns.service.js';

@Module({ imports: [BeachesModule], controllers: [TownsController], providers: [TownsService] })
export class TownsModule {}
