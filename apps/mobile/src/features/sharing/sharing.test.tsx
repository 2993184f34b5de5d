import { act, screen } from 'expo-router/testing-library';

import {
  buildForecast,
  limitGoodHours,
  TEST_TIMEZONE,
  TEST_TODAY,
  TEST_TOMORROW,
} from '../../../test/builders';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { buildErrorResponse } from '../../../test/FakeServer';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderApp, type RenderOptions } from '../../../test/renderApp';
import { DEFAULT_ROUTINE, UNSET_PERSONAL_LIMITS } from '../../domain/records/routine';
import { useRecordStore } from '../../services/storage/recordStore';
import type { SharedPlan } from './hooks/useSharedPlan';

const TOKEN = '00000000-0000-4000-8000-000000000201';
const SHARED_PLAN: SharedPlan = {
  token: TOKEN,
  url: `https://example.com/plan/${TOKEN}`,
  placeSnapshot: {
    name: 'Guincho',
    lat: 38.733,
    lon: -9.473,
    beachSourceId: null,
    timezone: TEST_TIMEZONE,
  },
  routineSnapshot: {
    ...DEFAULT_ROUTINE,
    stayMin: 180,
    latestHomeTime: '13:00',
    windDirections: ['W', 'NW'],
  },
  date: TEST_TOMORROW,
  createdAt: '2027-06-01T00:00:00.000Z',
  expiresAt: '2027-07-01T00:00:00.000Z',
};
/** Longer than the delay before the automatic retry. */
const RETRY_DELAY_MS = 2000;

function createAdapters(respond: () => unknown = () => SHARED_PLAN) {
  const adapters = createTestAdapters();
  Object.assign(adapters.server.handlers, {
    'GET /forecast': () => buildForecast({ overrideHour: limitGoodHours([9, 14]) }),
    'GET /shared-plans/:id': respond,
    'POST /shared-plans': respond,
  });
  return adapters;
}

async function renderPreview(adapters = createAdapters(), options: RenderOptions = {}) {
  const app = await renderApp({ url: `/plan/${TOKEN}`, adapters, ...options });
  await advanceTime(RETRY_DELAY_MS);
  return app;
}

function renderSharedPlan(overrides: Partial<SharedPlan>) {
  return renderPreview(createAdapters(() => ({ ...SHARED_PLAN, ...overrides })));
}

describe('the share button', () => {
  it('opens the share sheet with the link', async () => {
    const { adapters } = await renderApp({ adapters: createAdapters() });
    await pressControl('Share this plan');
    const [link] = adapters.shareLink.mock.calls[0] ?? [];
    expect(link?.url).toBe(SHARED_PLAN.url);
    expect(link?.message).toMatch(/^My beach plan: Praia de Carcavelos, Saturday,? 12 June$/);
  });

  it('sends the place, routine and date, and nothing about their owner', async () => {
    const { adapters } = await renderApp({ adapters: createAdapters(), isSignedIn: true });
    await pressControl('Share this plan');
    expect(adapters.server.listRequests('POST /shared-plans')[0]?.body).toEqual({
      placeSnapshot: {
        name: 'Praia de Carcavelos',
        lat: 38.679,
        lon: -9.336,
        beachSourceId: null,
        timezone: TEST_TIMEZONE,
      },
      routineSnapshot: DEFAULT_ROUTINE,
      date: TEST_TODAY,
    });
  });

  it('asks for a connection when offline', async () => {
    const { adapters } = await renderApp({ adapters: createAdapters() });
    act(() => adapters.connectivity.setOnline(false));
    await pressControl('Share this plan');
    expect(screen.getByText('You need a connection to create the link.')).toBeOnTheScreen();
  });

  it.each([
    [429, /Try again in an hour/],
    [500, /could not be shared/],
  ])('explains a response with status %i', async (status, message) => {
    await renderApp({ adapters: createAdapters(() => buildErrorResponse(status, 'ERROR')) });
    await pressControl('Share this plan');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('computes the plan for the shared date and routine', async () => {
    await renderPreview();
    expect(screen.getByRole('radio', { name: /13 June/ })).toBeChecked();
    expect(screen.getByText('On the sand 09:00–12:00')).toBeOnTheScreen();
  });

  it('lists the personal limits that are set', async () => {
    await renderPreview();
    expect(screen.getByText('W, NW')).toBeOnTheScreen();
    expect(screen.queryByText('Leave no earlier than')).toBeNull();
  });

  it('shows a limit of zero', async () => {
    await renderSharedPlan({
      routineSnapshot: { ...DEFAULT_ROUTINE, ...UNSET_PERSONAL_LIMITS, maxUvIndex: 0 },
    });
    expect(screen.getByText('Up to 0')).toBeOnTheScreen();
  });

  it('moves on to today when the shared date has passed', async () => {
    await renderSharedPlan({ date: '2027-06-05' });
    expect(screen.getByText(/^The shared day has passed/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /12 June/ })).toBeChecked();
  });

  it('says when the forecast arrives for a date beyond it', async () => {
    await renderSharedPlan({ date: '2027-07-01' });
    expect(screen.getByText(/^Forecast arrives/)).toBeOnTheScreen();
  });

  it('acceptance check 10: saving adds a place with the same routine', async () => {
    await renderPreview(createAdapters(), { isSignedIn: true });
    await pressControl('Save as my place');
    await pressControl('Save place');
    const { places, routines } = useRecordStore.getState();
    expect(places[1]).toMatchObject(SHARED_PLAN.placeSnapshot);
    expect(routines.find(({ placeId }) => placeId === places[1]?.id)).toMatchObject(
      SHARED_PLAN.routineSnapshot,
    );
  });

  it('shows a skeleton while the plan loads', async () => {
    await renderPreview(createAdapters(() => new Promise(() => undefined)));
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it.each([
    [410, 'This plan link has expired'],
    [404, 'We can’t find this plan'],
    [400, 'We can’t find this plan'],
    [503, 'The plan didn’t load'],
  ])('explains a response with status %i', async (status, title) => {
    await renderPreview(createAdapters(() => buildErrorResponse(status, 'ERROR')));
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('waits offline, and loads on reconnection', async () => {
    const adapters = createAdapters();
    adapters.server.isReachable = false;
    await renderPreview(adapters);
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    act(() => adapters.connectivity.setOnline(true));
    await advanceTime();
    expect(screen.getByRole('heading', { name: 'Guincho' })).toBeOnTheScreen();
  });
});
