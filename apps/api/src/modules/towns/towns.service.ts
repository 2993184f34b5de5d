import { Injectable } from '@nestjs/common';
import { InjectDatabase, type Database } from '../../common/database/database.js';
import { measureDistanceKm } from '../../common/geo/measure-distance.js';
import type { Coordinates } from '../../common/schemas/coordinates.schema.js';
import { NameSearch } from '../../common/search/name-search.js';
import { MAX_RESULT_COUNT } from '../../common/search/search-plans.js';
import { BeachesRepository } from '../beaches/beaches.repository.js';
import { locatePoint } from './locate-points.js';
import type { PointDescription, Town } from './towns.schemas.js';
import { towns } from './towns.table.js';

const MAX_BEACH_DISTANCE_KM = 0.5;

const { id, name, region, countryCode, lat, lon } = towns;

@Injectable()
export class TownsService {
  private readonly nameSearch: NameSearch<Town>;

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly beachesRepository: BeachesRepository,
  ) {
    this.nameSearch = new NameSearch(database, towns, ({ where, orderBy }) =>
      database
        .select({ id, name, region, countryCode, lat, lon })
        .from(towns)
        .where(where)
        .orderBy(...orderBy, id)
        .limit(MAX_RESULT_COUNT),
    );
  }

  /** Ignores what follows a comma: "Lagos, Portugal" lists each Lagos with its country. */
  async searchTowns(text: string, position?: Coordinates): Promise<Town[]> {
    const [townName] = text.split(',');
    return townName ? this.nameSearch.findRows(townName, position) : [];
  }

  /** Names a point after the beach that it lies on, or else after its locality. */
  async describePoint(point: Coordinates): Promise<PointDescription> {
    const [beach, location] = await Promise.all([
      this.beachesRepository.findNearestBeach(point),
      locatePoint(this.database, point),
    ]);
    if (beach && measureDistanceKm(point, beach) <= MAX_BEACH_DISTANCE_KM) {
      const { name, locality, countryCode, timezone } = beach;
      return { name, locality, countryCode, timezone };
    }
    return { name: location.locality, ...location };
  }
}
