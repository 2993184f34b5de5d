import { randomUUID } from 'node:crypto';
import { Controller, Get, Module } from '@nestjs/common';
import { PATH_METADATA } from '@nestjs/common/constants.js';
import { DiscoveryModule, DiscoveryService, MetadataScanner, Reflector } from '@nestjs/core';
import { describe, expect, it } from 'vitest';
import { AuthenticationMetadata } from '../../../src/common/http/authentication.decorator.js';
import { signIn } from '../../support/accounts.js';
import { advanceClock } from '../../support/advance-clock.js';
import { useTestServer } from '../../support/test-server.js';

@Controller()
class UndeclaredController {
  @Get('undeclared')
  getUndeclared(): void {}
}

@Module({ controllers: [UndeclaredController] })
class UndeclaredModule {}

const server = useTestServer(() => ({ extraModules: [DiscoveryModule, UndeclaredModule] }));

function listUndeclaredRoutes(): string[] {
  const reflector = server.app.get(Reflector);
  const controllers = server.app.get(DiscoveryService).getControllers();
  return controllers.flatMap(({ instance, name }) => {
    const controller = instance as Record<string, () => unknown>;
    return new MetadataScanner()
      .getAllMethodNames(Object.getPrototypeOf(controller))
      .flatMap((methodName) => controller[methodName] ?? [])
      .filter((method) => Reflect.hasMetadata(PATH_METADATA, method))
      .filter(
        (method) =>
          !reflector.getAllAndOverride(AuthenticationMetadata, [method, controller.constructor]),
      )
      .map((method) => `${name}.${method.name}`);
  });
}

describe('the session guard', () => {
  it('finds an authentication declaration on every route except this file’s', () => {
    expect(listUndeclaredRoutes()).toEqual(['UndeclaredController.getUndeclared']);
  });

  it('requires a session on a route without a declaration', async () => {
    await server.request.get('/undeclared').expect(401);
  });

  it.each([
    ...['/places', '/routines', '/trips', '/reminders'].flatMap((path) => [
      ['get', path] as const,
      ['put', path] as const,
    ]),
    ['get', '/account/snapshot'],
    ['delete', '/places/:id'],
    ['delete', '/trips/:id'],
    ['delete', '/auth/session'],
    ['delete', '/account'],
  ] as const)('responds 401 to %s %s without a session', async (method, path) => {
    const { body } = await server.request[method](path.replace(':id', randomUUID())).expect(401);

    expect(body.error.code).toBe('UNAUTHORIZED');
  });

  it('responds 401 to an unknown token', async () => {
    await server.request.get('/places').auth('unknown', { type: 'bearer' }).expect(401);
  });

  it('treats an unknown token as anonymous on an optional route', async () => {
    await server.request
      .post('/feedback')
      .auth('unknown', { type: 'bearer' })
      .send({ text: 'Hello', appVersion: '1.0.0' })
      .expect(201);
  });
});

describe('a session', () => {
  it('ends at sign-out', async () => {
    const user = await signIn(server);

    await user.request.delete('/auth/session').expect(204);

    await user.request.get('/places').expect(401);
  });

  it('survives a sign-out on another phone', async () => {
    const firstPhone = await signIn(server);
    const secondPhone = await signIn(server, firstPhone.email);

    await firstPhone.request.delete('/auth/session');

    await secondPhone.request.get('/places').expect(200);
  });

  it('expires after a year without use', async () => {
    const user = await signIn(server);

    advanceClock(366, 'day');

    await user.request.get('/places').expect(401);
  });

  it('is extended by use', async () => {
    const user = await signIn(server);
    advanceClock(300, 'day');
    await user.request.get('/places');

    advanceClock(300, 'day');

    await user.request.get('/places').expect(200);
  });
});
