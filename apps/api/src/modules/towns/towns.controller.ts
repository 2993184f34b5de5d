import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Authentication } from '../../common/http/authentication.decorator.js';
import {
  coordinatesQuerySchema,
  type Coordinates,
} from '../../common/schemas/coordinates.schema.js';
import {
  getPosition,
  searchParametersSchema,
  type SearchParameters,
} from '../../common/search/search.schema.js';
import {
  pointDescriptionSchema,
  townSchema,
  type PointDescription,
  type Town,
} from './towns.schemas.js';
import { TownsService } from './towns.service.js';

@Controller()
@Authentication('public')
export class TownsController {
  constructor(private readonly service: TownsService) {}

  @Get('towns')
  @ApiOkResponse({
    description: 'Towns by match, then by nearness or population. An empty `q` gives none.',
    standardSchema: townSchema.array(),
  })
  searchTowns(
    @Query({ schema: searchParametersSchema }) parameters: SearchParameters,
  ): Promise<Town[]> {
    return this.service.searchTowns(parameters.q, getPosition(parameters));
  }

  @Get('points')
  @ApiOkResponse({
    description: 'The name of the beach within 500 m, or else of the nearest town within 50 km.',
    standardSchema: pointDescriptionSchema,
  })
  describePoint(
    @Query({ schema: coordinatesQuerySchema }) point: Coordinates,
  ): Promise<PointDescription> {
    return this.service.describePoint(point);
  }
}
