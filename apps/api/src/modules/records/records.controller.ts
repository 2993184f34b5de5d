import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Param, Put } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { Authentication } from '../../common/http/authentication.decorator.js';
import { CurrentSession, type Session } from '../auth/session.js';
import { accountSnapshotSchema, type AccountSnapshot } from './account-snapshot.schema.js';
import { placeInputSchema, placeSchema, type Place, type PlaceInput } from './place.schema.js';
import { idParamsSchema, MAX_BATCH_SIZE, type IdParams } from './record-fields.schema.js';
import { RecordsReader } from './records.reader.js';
import { RecordsWriter } from './records.writer.js';
import { reminderSchema, type Reminder } from './reminder.schema.js';
import { routineSchema, type Routine } from './routine.schema.js';
import { tripSchema, type Trip } from './trip.schema.js';

const BatchBody = (schema: z.ZodType) => Body({ schema: z.array(schema).max(MAX_BATCH_SIZE) });

const ApiRecordsResponse = (schema: z.ZodType) =>
  ApiOkResponse({
    description: 'All of the user’s records of this kind.',
    standardSchema: z.array(schema),
  });

@Controller()
@Authentication('required')
export class RecordsController {
  constructor(
    private readonly reader: RecordsReader,
    private readonly writer: RecordsWriter,
  ) {}

  @Get('account/snapshot')
  @ApiOkResponse({
    description: 'All of the user’s records at one instant.',
    standardSchema: accountSnapshotSchema,
  })
  getAccountSnapshot(@CurrentSession() { userId }: Session): Promise<AccountSnapshot> {
    return this.reader.getSnapshot(userId);
  }

  @Get('places')
  @ApiRecordsResponse(placeSchema)
  listPlaces(@CurrentSession() { userId }: Session): Promise<Place[]> {
    return this.reader.listPlaces(userId);
  }

  @Put('places')
  @ApiRecordsResponse(placeSchema)
  putPlaces(
    @CurrentSession() { userId }: Session,
    @BatchBody(placeInputSchema) places: PlaceInput[],
  ): Promise<Place[]> {
    return this.writer.putPlaces(userId, places);
  }

  @Delete('places/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({
    description: 'The place is deleted, with its routine, trips and reminder.',
  })
  deletePlace(
    @CurrentSession() { userId }: Session,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.writer.deletePlace(userId, id);
  }

  @Get('routines')
  @ApiRecordsResponse(routineSchema)
  listRoutines(@CurrentSession() { userId }: Session): Promise<Routine[]> {
    return this.reader.listRoutines(userId);
  }

  @Put('routines')
  @ApiRecordsResponse(routineSchema)
  putRoutines(
    @CurrentSession() { userId }: Session,
    @BatchBody(routineSchema) routines: Routine[],
  ): Promise<Routine[]> {
    return this.writer.putRoutines(userId, routines);
  }

  @Get('trips')
  @ApiRecordsResponse(tripSchema)
  listTrips(@CurrentSession() { userId }: Session): Promise<Trip[]> {
    return this.reader.listTrips(userId);
  }

  @Put('trips')
  @ApiRecordsResponse(tripSchema)
  putTrips(
    @CurrentSession() { userId }: Session,
    @BatchBody(tripSchema) trips: Trip[],
  ): Promise<Trip[]> {
    return this.writer.putTrips(userId, trips);
  }

  @Delete('trips/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The trip is deleted.' })
  deleteTrip(
    @CurrentSession() { userId }: Session,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.writer.deleteTrip(userId, id);
  }

  @Get('reminders')
  @ApiRecordsResponse(reminderSchema)
  listReminders(@CurrentSession() { userId }: Session): Promise<Reminder[]> {
    return this.reader.listReminders(userId);
  }

  @Put('reminders')
  @ApiRecordsResponse(reminderSchema)
  putReminders(
    @CurrentSession() { userId }: Session,
    @BatchBody(reminderSchema) reminders: Reminder[],
  ): Promise<Reminder[]> {
    return this.writer.putReminders(userId, reminders);
  }
}
