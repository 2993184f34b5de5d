import { Module, type DynamicModule } from '@nestjs/common';
import { OpenMeteoProvider } from './open-meteo/open-meteo.provider.js';
import { ProviderCacheRepository } from './provider-cache.repository.js';
import { ProviderCacheService } from './provider-cache.service.js';
import { ProviderPurgeJob } from './provider-purge.job.js';
import { ProviderQuotaRepository } from './provider-quota.repository.js';
import { ProviderRequestQueue } from './provider-request.queue.js';
import { ResponseCacheService } from './response-cache.service.js';
import { WeatherProvider } from './weather-provider.js';

@Module({})
export class WeatherProviderModule {
  static register(provider?: WeatherProvider): DynamicModule {
    return {
      module: WeatherProviderModule,
      global: true,
      providers: [
        provider
          ? { provide: WeatherProvider, useValue: provider }
          : { provide: WeatherProvider, useClass: OpenMeteoProvider },
        ProviderCacheRepository,
        ProviderCacheService,
        ProviderPurgeJob,
        ProviderQuotaRepository,
        ProviderRequestQueue,
        ResponseCacheService,
      ],
      exports: [WeatherProvider, ProviderCacheService, ResponseCacheService],
    };
  }
}
