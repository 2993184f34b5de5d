import { Module } from '@nestjs/common';
import { SharedPlansModule } from '../shared-plans/shared-plans.module.js';
import { AppAssociationController } from './app-association.controller.js';
import { LinkPagesController } from './link-pages.controller.js';

@Module({
  imports: [SharedPlansModule],
  controllers: [AppAssociationController, LinkPagesController],
})
export class LinkPagesModule {}
