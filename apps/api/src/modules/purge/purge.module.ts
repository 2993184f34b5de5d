import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { SharedPlansModule } from '../shared-plans/shared-plans.module.js';
import { PurgeJob } from './purge.job.js';

/** Removes expired personal data. The provider cache has its own job. */
@Module({ imports: [AuthModule, SharedPlansModule], providers: [PurgeJob] })
export class PurgeModule {}
