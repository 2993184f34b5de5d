import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { SECOND_MS } from '../../src/common/time/durations.js';
import { buildModelCurve } from '../../src/modules/tides/prediction/model-curve.js';
import { predictExtremes } from '../../src/modules/tides/prediction/station-curve.js';
import { findNearbyStations } from '../../src/modules/tides/stations/nearby-stations.js';
import { selectStation } from '../../src/modules/tides/stations/select-station.js';
import { resolveDataPath } from '../support/data-directory.js';
import { measureTimingErrorMinutes } from '../support/tide-accuracy.js';

interface MarineRecording {
  latitude: number;
  longitude: number;
  utc_offset_seconds: number;
  hourly: { time: (string | number)[]; sea_level_height_msl: (number | null)[] };
}

/** A recording has Unix times, or local ISO times that share one UTC offset. */
function readSeaLevels({ hourly, utc_offset_seconds: offsetSeconds }: MarineRecording) {
  return hourly.time.flatMap((time, index) => {
    const heightM = hourly.sea_level_height_msl[index] ?? null;
    const seconds =
      typeof time === 'number' ? time : Date.parse(`${time}Z`) / SECOND_MS - offsetSeconds;
    return heightM === null ? [] : { time: new Date(seconds * SECOND_MS).toISOString(), heightM };
  });
}

it.each([
  ['San Sebastián', 'marine-san-sebastian-3d-tide.json'],
  ['Gaeta', 'marine-italy-coast-8d.json'],
  ['Mar del Plata', 'marine-mar-del-plata-8d-unixtime.json'],
])('finds the modelled extremes at %s within an hour of the station', (name, fileName) => {
  const path = resolveDataPath('open-meteo', fileName);
  const recording = JSON.parse(readFileSync(path, 'utf8')) as MarineRecording;
  const place = { lat: recording.latitude, lon: recording.longitude };
  const { station } = selectStation(place, findNearbyStations(place))!;

  const { extremes } = buildModelCurve(readSeaLevels(recording));

  const range = { start: new Date(extremes[0]!.timeMs), end: new Date(extremes.at(-1)!.timeMs) };
  const errorMinutes = measureTimingErrorMinutes(predictExtremes(station, range), extremes);
  console.info(`${name}: ${errorMinutes.toFixed(0)} min over ${extremes.length} extremes`);
  expect(errorMinutes).toBeLessThan(60);
});
