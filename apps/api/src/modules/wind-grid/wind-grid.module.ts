import { Module } from '@nestjs/common';
import { WindGridController } from './wind-grid.controller.js';
import { WindGridService } from './wind-grid.service.js';

@Module({ controllers: [WindGridController], providers: [WindGridService] })
export class WindGridModule {}
