import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { Authentication } from '../../../common/http/authentication.decorator.js';
import { sendCompressedJson } from '../../../common/http/compressed-json.js';
import { CurrentRequester, type Requester } from '../../weather-provider/requester.decorator.js';
import { tidesQuerySchema, tidesSchema, type TidesQuery } from './tide-tables.schemas.js';
import { TideTablesService } from './tide-tables.service.js';

@Controller('tides')
export class TideTablesController {
  constructor(private readonly tideTablesService: TideTablesService) {}

  @Get()
  @Authentication('optional')
  @ApiOkResponse({
    description:
      'Tides for the local dates from `startDate` to `endDate`, at most 60. ' +
      'A `model` tide has points only as far as the forecast reaches.',
    standardSchema: tidesSchema,
  })
  async getTides(
    @Query({ schema: tidesQuerySchema }) query: TidesQuery,
    @CurrentRequester() requester: Requester,
    @Res() response: Response,
  ): Promise<void> {
    sendCompressedJson(response, await this.tideTablesService.getTideTable(query, requester));
  }
}
