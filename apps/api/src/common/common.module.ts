import { Module, type DynamicModule, type OnApplicationShutdown } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { minutes, ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { ENVIRONMENT, type Environment } from './config/environment.js';
import { connectDatabase, DATABASE, InjectDatabase, type Database } from './database/database.js';
import { migrateDatabase } from './database/migrate-database.js';
import { ApiErrorFilter } from './http/api-error.filter.js';
import { createValidationPipe } from './http/validation.pipe.js';
import { LOGGER, type Logger } from './logging/logger.js';

async function openMigratedDatabase(environment: Environment, logger: Logger): Promise<Database> {
  const database = connectDatabase(environment.DATABASE_URL, {
    poolSize: environment.DATABASE_POOL_SIZE,
    onConnectionError: (error) => logger.warn({ err: error }, 'Database connection lost'),
  });
  await migrateDatabase(database);
  return database;
}

/** Provides the environment, logger and database to every module, and the request pipeline. */
@Module({})
export class CommonModule implements OnApplicationShutdown {
  constructor(@InjectDatabase() private readonly database: Database) {}

  static register(environment: Environment, logger: Logger): DynamicModule {
    return {
      module: CommonModule,
      global: true,
      imports: [
        ScheduleModule.forRoot(),
        ThrottlerModule.forRoot({
          throttlers: [{ ttl: minutes(1), limit: environment.RATE_LIMIT_PER_MINUTE }],
          errorMessage: 'Rate limit exceeded. Retry after the delay in the Retry-After header.',
        }),
      ],
      providers: [
        { provide: ENVIRONMENT, useValue: environment },
        { provide: LOGGER, useValue: logger },
        { provide: DATABASE, useFactory: () => openMigratedDatabase(environment, logger) },
        { provide: APP_GUARD, useClass: ThrottlerGuard },
        { provide: APP_PIPE, useFactory: createValidationPipe },
        { provide: APP_FILTER, useClass: ApiErrorFilter },
      ],
      exports: [ENVIRONMENT, LOGGER, DATABASE],
    };
  }

  /** Runs after the HTTP server has answered its pending requests. */
  async onApplicationShutdown(): Promise<void> {
    await this.database.$client.end();
  }
}
