import * as Sentry from '@sentry/react-native';

import { startCrashReporting } from './crashReporting';
import { scrubCrashEvent } from './scrubCrashEvent';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { slug: 'sandglass', version: '1.2.3' } }));

const DSN = 'https://key@sentry.example.com/1';

function getInitOptions(dsn: string | undefined) {
  startCrashReporting(dsn);
  return jest.mocked(Sentry.init).mock.lastCall?.[0];
}

function scrubExceptionValue(value: string) {
  const event = scrubCrashEvent({ type: undefined, exception: { values: [{ value }] } });
  return event.exception?.values?.[0]?.value;
}

describe('startCrashReporting', () => {
  it('takes the release from the app config', () => {
    expect(getInitOptions(DSN)).toMatchObject({ enabled: true, release: 'sandglass@1.2.3' });
  });

  it('is disabled without a DSN', () => {
    expect(getInitOptions(undefined)?.enabled).toBe(false);
  });

  it('scrubs events and records no breadcrumbs or personal data', () => {
    expect(getInitOptions(DSN)).toMatchObject({
      beforeSend: scrubCrashEvent,
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
    });
  });
});

describe('scrubCrashEvent', () => {
  it.each([
    ['No route for sandglass://sign-in?token=abc', 'No route for sandglass://sign-in[redacted]'],
    ['GET /forecast?lat=38&lon=-9 failed', 'GET /forecast[redacted] failed'],
    ['GET /plan/3f2b8c1e-7a4d-4e0b-9c55-0d1e2f3a4b5c', 'GET /plan/[redacted]'],
    ['Invalid header Bearer abc.def', 'Invalid header [redacted]'],
    [
      '{"sessionToken":"q0Zr-8Jx_T3mVb6LwYc1NhKd5sPuEa9GfRi2XoBt7Mn"}',
      '{"sessionToken":"[redacted]"}',
    ],
    ["Unknown user test'user+tag@example.com", 'Unknown user [redacted]'],
    ['Unknown user user%40example.com', 'Unknown user [redacted]'],
    ['Cannot read 38.679_-9.336_forecast.json', 'Cannot read [redacted]_[redacted]_forecast.json'],
  ])('redacts %s', (value, expected) => {
    expect(scrubExceptionValue(value)).toBe(expected);
  });

  it('keeps a message that holds nothing personal', () => {
    const value = 'The API responded with status 503 and code PROVIDER_UNAVAILABLE';
    expect(scrubExceptionValue(value)).toBe(value);
  });

  it('redacts the message of an event', () => {
    const event = scrubCrashEvent({ type: undefined, message: 'At 38.679' });
    expect(event.message).toBe('At [redacted]');
  });

  it('drops the user, the request, extra data and breadcrumbs', () => {
    const event = scrubCrashEvent({
      type: undefined,
      user: { email: 'user@example.com' },
      request: { url: 'https://example.com/sign-in?token=abc' },
      extra: { lat: 38.679 },
      breadcrumbs: [{ data: { url: 'https://example.com/forecast?lat=38.679' } }],
    });
    expect(event).toEqual({});
  });

  it('keeps the stack trace and the release', () => {
    const stacktrace = { frames: [{ filename: 'app:///main.jsbundle', lineno: 1, colno: 4021 }] };
    const event = {
      type: undefined,
      release: 'sandglass@1.2.3',
      exception: { values: [{ stacktrace }] },
    };
    expect(scrubCrashEvent(event)).toEqual(event);
  });
});
