import { Module } from '@nestjs/common';
import { SharedPlansController } from './shared-plans.controller.js';
import { SharedPlansService } from './shared-plans.service.js';

@Module({
  controllers: [SharedPlansController],
  providers: [SharedPlansService],
  exports: [SharedPlansService],
})
export class SharedPlansModule {}
