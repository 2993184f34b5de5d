import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { Authentication } from '../../common/http/authentication.decorator.js';
import { sendCompressedJson } from '../../common/http/compressed-json.js';
import { createValidationError } from '../../common/http/validation.pipe.js';
import type { Coordinates } from '../../common/schemas/coordinates.schema.js';
import { CurrentSession, type Session } from '../auth/session.js';
import { RecordsReader } from '../records/records.reader.js';
import { CurrentRequester, type Requester } from '../weather-provider/requester.decorator.js';
import { forecastQuerySchema, forecastSchema, type ForecastQuery } from './forecast.schemas.js';
import { ForecastService } from './forecast.service.js';

function requireCoordinates({ lat, lon }: ForecastQuery): Coordinates {
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  const field = lat === undefined ? 'lat' : 'lon';
  throw createValidationError([{ field, message: 'Required unless placeId is given' }]);
}

@Controller('forecast')
export class ForecastController {
  constructor(
    private readonly forecastService: ForecastService,
    private readonly recordsReader: RecordsReader,
  ) {}

  @Get()
  @Authentication('optional')
  @ApiOkResponse({
    description: 'Weather and tides at `placeId`, which needs a session, or at `lat` and `lon`.',
    standardSchema: forecastSchema,
  })
  async getForecast(
    @Query({ schema: forecastQuerySchema }) query: ForecastQuery,
    @CurrentSession() session: Session | undefined,
    @CurrentRequester() requester: Requester,
    @Res() response: Response,
  ): Promise<void> {
    const point = query.placeId
      ? await this.recordsReader.getPlaceCoordinates(session, query.placeId)
      : requireCoordinates(query);
    sendCompressedJson(response, await this.forecastService.getForecast(point, requester));
  }
}
