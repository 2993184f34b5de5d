import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { Authentication } from '../../common/http/authentication.decorator.js';
import { sendCompressedJson } from '../../common/http/compressed-json.js';
import {
  coordinatesQuerySchema,
  type Coordinates,
} from '../../common/schemas/coordinates.schema.js';
import { CurrentRequester, type Requester } from '../weather-provider/requester.decorator.js';
import { windGridSchema } from './wind-grid.schemas.js';
import { WindGridService } from './wind-grid.service.js';

@Controller('wind-grid')
export class WindGridController {
  constructor(private readonly windGridService: WindGridService) {}

  @Get()
  @Authentication('optional')
  @ApiOkResponse({ description: 'Wind around the point.', standardSchema: windGridSchema })
  async getWindGrid(
    @Query({ schema: coordinatesQuerySchema }) point: Coordinates,
    @CurrentRequester() requester: Requester,
    @Res() response: Response,
  ): Promise<void> {
    sendCompressedJson(response, await this.windGridService.getWindGrid(point, requester));
  }
}
