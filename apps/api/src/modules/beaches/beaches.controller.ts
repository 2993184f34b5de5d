import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Authentication } from '../../common/http/authentication.decorator.js';
import {
  getPosition,
  searchParametersSchema,
  type SearchParameters,
} from '../../common/search/search.schema.js';
import { BeachesRepository } from './beaches.repository.js';
import { beachSchema, type Beach } from './beaches.schemas.js';

@Controller('beaches')
@Authentication('public')
export class BeachesController {
  constructor(private readonly repository: BeachesRepository) {}

  @Get()
  @ApiOkResponse({
    description:
      'Beaches by match, then by nearness. An empty `q` gives the nearest beaches, or ' +
      'well-known ones without a position.',
    standardSchema: beachSchema.array(),
  })
  searchBeaches(
    @Query({ schema: searchParametersSchema }) parameters: SearchParameters,
  ): Promise<Beach[]> {
    return this.repository.searchBeaches(parameters.q, getPosition(parameters));
  }
}
