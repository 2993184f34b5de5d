import {
  buildForecast,
  buildPlace,
  buildRoutine,
  TEST_TOMORROW,
  type ForecastOptions,
} from './builders';
import { createTestAdapters } from './createTestAdapters';
import { renderApp, type RenderOptions } from './renderApp';
import type { RoutineSettings } from '../src/domain/records/routine';

interface HomeOptions extends RenderOptions {
  forecast?: ForecastOptions;
  routine?: Partial<RoutineSettings>;
}

/** Launches the app on Home with one place, on TEST_TOMORROW unless `selection` is given. */
export function renderHome({ forecast, routine, records, ...options }: HomeOptions = {}) {
  const adapters = options.adapters ?? createTestAdapters();
  if (forecast) adapters.server.handlers['GET /forecast'] = () => buildForecast(forecast);
  return renderApp({
    selection: { date: TEST_TOMORROW },
    records: { places: [buildPlace()], routines: [buildRoutine(routine)], ...records },
    ...options,
    adapters,
  });
}
