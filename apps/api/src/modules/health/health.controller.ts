import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { InjectDatabase, type Database } from '../../common/database/database.js';
import { Authentication } from '../../common/http/authentication.decorator.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });
type Health = z.infer<typeof healthSchema>;

@Controller()
@Authentication('public')
export class HealthController {
  constructor(@InjectDatabase() private readonly database: Database) {}

  @Get('health')
  @ApiOkResponse({ description: 'The process is running.', standardSchema: healthSchema })
  getHealth(): Health {
    return { status: 'ok' };
  }

  @Get('ready')
  @ApiOkResponse({ description: 'The database is reachable.', standardSchema: healthSchema })
  async getReadiness(): Promise<Health> {
    await this.database.execute(sql`select 1`);
    return { status: 'ok' };
  }
}
