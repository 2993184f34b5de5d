import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { SingleFlight } from '../../common/async/single-flight.js';
import { compressJson, type CompressedJson } from '../../common/http/compressed-json.js';
import type { Requester } from './requester.decorator.js';
import { WeatherProvider } from './weather-provider.js';

/** About 50 MB, at 10 KB for each response. */
const MAX_RESPONSE_COUNT = 5000;

export interface ExpiringBody<Body> {
  body: Body;
  expiresAt: Date;
}

/** Finished responses in this process's memory: a hit needs no query and no serialization. */
@Injectable()
export class ResponseCacheService {
  private readonly responses = new LRUCache<string, ExpiringBody<CompressedJson>>({
    max: MAX_RESPONSE_COUNT,
  });
  private readonly singleFlight = new SingleFlight();

  constructor(private readonly provider: WeatherProvider) {}

  async getResponse(
    responseKey: string,
    requester: Requester,
    buildBody: () => Promise<ExpiringBody<object>>,
  ): Promise<CompressedJson> {
    const key = `${this.provider.cacheNamespace}:${responseKey}`;
    const cached = this.responses.get(key);
    if (cached && cached.expiresAt.getTime() > Date.now()) return cached.body;

    return this.singleFlight.run(`${key}:${requester.isAnonymous}`, async () => {
      const { body, expiresAt } = await buildBody();
      const compressedBody = await compressJson(body);
      this.responses.set(key, { body: compressedBody, expiresAt });
      return compressedBody;
    });
  }
}
