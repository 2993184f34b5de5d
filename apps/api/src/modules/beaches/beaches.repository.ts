import { Injectable } from '@nestjs/common';
import { InjectDatabase, type Database } from '../../common/database/database.js';
import type { Coordinates } from '../../common/schemas/coordinates.schema.js';
import { NameSearch } from '../../common/search/name-search.js';
import { MAX_RESULT_COUNT } from '../../common/search/search-plans.js';
import type { Beach } from './beaches.schemas.js';
import { beaches } from './beaches.table.js';

const { id, name, locality, countryCode, lat, lon, timezone } = beaches;

@Injectable()
export class BeachesRepository {
  private readonly nameSearch: NameSearch<Beach>;

  constructor(@InjectDatabase() database: Database) {
    this.nameSearch = new NameSearch(database, beaches, ({ where, orderBy }) =>
      database
        .select({ id, name, locality, countryCode, lat, lon, timezone })
        .from(beaches)
        .where(where)
        .orderBy(...orderBy, id)
        .limit(MAX_RESULT_COUNT),
    );
  }

  searchBeaches(text: string, position?: Coordinates): Promise<Beach[]> {
    return this.nameSearch.findRows(text, position);
  }

  async findNearestBeach(position: Coordinates): Promise<Beach | undefined> {
    return (await this.nameSearch.findRows('', position))[0];
  }
}
