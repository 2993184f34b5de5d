import type { SceneState } from '../../../components/scene/sceneState';
import { getSkyKey } from '../../../components/weather/SkyIcon';
import { getSkyCondition, type SkyCondition } from '../../../domain/comfort/skyCondition';
import { getSunState } from '../../../domain/daylight/sunState';
import { findForecastHour } from '../../../domain/forecast/forecastHours';
import type { Forecast } from '../../../domain/forecast/types';
import type { PlaceLocation } from '../../../domain/records/place';
import { isTidal } from '../../../domain/tide/tidePreference';
import { getTideState } from '../../../domain/tide/tideState';
import type { Formatter } from '../../../i18n/createFormatter';

const SCENE_WEATHER: Record<SkyCondition, SceneState['weather']> = {
  clear: 'clear',
  partlyCloudy: 'partlyCloudy',
  cloudy: 'cloudy',
  fog: 'cloudy',
  snow: 'cloudy',
  drizzle: 'rain',
  rain: 'rain',
  thunderstorm: 'thunderstorm',
};

/** The present at the beach, as the header's drawing and its line of text. */
export function describeCurrentConditions(
  place: PlaceLocation,
  forecast: Forecast,
  now: Date,
  { t, formatTemperature }: Formatter,
): { scene: SceneState; summary: string } {
  const { phase, isSunUp, arcProgress } = getSunState(place, now);
  const hour = findForecastHour(forecast, now);
  const sky = getSkyCondition(hour?.weatherCode);
  const tide = isTidal(forecast.tideSource) ? getTideState(forecast.tidePoints, now) : null;
  const horizonProgress = phase === 'dawn' ? 0 : 1;
  const labels = [
    hour && formatTemperature(hour.tempC),
    sky && t(getSkyKey(sky, isSunUp)),
    tide && t(`weather.tide.${tide.direction}`),
  ];
  return {
    scene: {
      phase,
      weather: SCENE_WEATHER[sky ?? 'clear'],
      sunProgress: isSunUp ? arcProgress : horizonProgress,
      tideLevel: tide?.level ?? 0.5,
    },
    summary: labels.filter(Boolean).join(' · '),
  };
}
