import { findRange, getRange, type ValueRange } from '../common/statistics';
import type { ForecastHour } from '../forecast/types';
import { getMeanBearing } from '../units/compass';
import { getPrevailingSky, type SkyCondition } from './skyCondition';

/** The weather over several hours. A range is null when every hour lacks that value. */
export interface Conditions {
  tempC: ValueRange;
  apparentTempC: ValueRange | null;
  windKmh: ValueRange;
  /** Where the wind comes from, on average. */
  windDirDeg: number;
  gustKmh: ValueRange | null;
  rainPct: ValueRange | null;
  uvIndex: ValueRange | null;
  waveM: ValueRange | null;
  wavePeriodS: ValueRange | null;
  waterTempC: ValueRange | null;
  sky: SkyCondition | null;
}

export function summarizeConditions(hours: readonly ForecastHour[]): Conditions | null {
  if (hours.length === 0) return null;
  return {
    tempC: getRange(hours.map((hour) => hour.tempC)),
    apparentTempC: findRange(hours.map((hour) => hour.apparentTempC)),
    windKmh: getRange(hours.map((hour) => hour.windKmh)),
    windDirDeg: getMeanBearing(hours.map((hour) => hour.windDirDeg)),
    gustKmh: findRange(hours.map((hour) => hour.gustKmh)),
    rainPct: findRange(hours.map((hour) => hour.rainPct)),
    uvIndex: findRange(hours.map((hour) => hour.uvIndex)),
    waveM: findRange(hours.map((hour) => hour.waveM)),
    wavePeriodS: findRange(hours.map((hour) => hour.wavePeriodS)),
    waterTempC: findRange(hours.map((hour) => hour.waterTempC)),
    sky: getPrevailingSky(hours.map((hour) => hour.weatherCode)),
  };
}
