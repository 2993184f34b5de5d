import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { parseDevEnvironment } from '../dev/dev-environment.js';
import { AppModule } from '../src/app.module.js';
import { errorResponseSchema } from '../src/common/http/api-error.js';
import { createLogger } from '../src/common/logging/logger.js';

const environment = parseDevEnvironment({});

// Preview mode instantiates no provider, so it needs no database.
const app = await NestFactory.create(
  AppModule.register({ environment, logger: createLogger(environment) }),
  { preview: true, logger: ['error'] },
);

const config = new DocumentBuilder()
  .setTitle('Sandglass API')
  .setVersion('1.0.0')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .addGlobalResponse({
    status: 'default',
    description: 'Any error.',
    standardSchema: errorResponseSchema,
  })
  .build();
const document = SwaggerModule.createDocument(app, config, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
