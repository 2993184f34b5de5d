import type { Forecast } from '../../domain/forecast/types';

/** Stands for a forecast that has not arrived, so that daylight can still be shown. */
export const EMPTY_FORECAST: Forecast = {
  timezone: 'UTC',
  hours: [],
  tidePoints: [],
  tideSource: {
    kind: 'unavailable',
    confidence: 'unknown',
    stationName: null,
    locality: null,
    distanceKm: null,
    datum: null,
    stationsDisagree: false,
  },
  attributions: [],
  simulated: false,
  refreshFailed: false,
};
