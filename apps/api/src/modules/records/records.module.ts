import { Module } from '@nestjs/common';
import { RecordsController } from './records.controller.js';
import { RecordsReader } from './records.reader.js';
import { RecordsWriter } from './records.writer.js';

/** The records that sync between a user's phones: places, routines, trips and reminders. */
@Module({
  controllers: [RecordsController],
  providers: [RecordsReader, RecordsWriter],
  exports: [RecordsReader],
})
export class RecordsModule {}
