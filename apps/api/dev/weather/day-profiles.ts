export interface DayProfile {
  windKmh: number;
  /** Added to `windKmh` at the warmest hour. */
  seaBreezeKmh: number;
  windDirDeg: number;
  waveM: number;
  /** The WMO code of an hour without rain. */
  dryWeatherCode: number;
  /** The WMO code of an hour with rain. */
  wetWeatherCode: number;
  getRainPct: (solarHour: number) => number;
}

const SUNNY: DayProfile = {
  windKmh: 6,
  seaBreezeKmh: 10,
  windDirDeg: 320,
  waveM: 0.7,
  dryWeatherCode: 0,
  wetWeatherCode: 51,
  getRainPct: () => 0,
};

const WINDY: DayProfile = {
  ...SUNNY,
  windKmh: 37,
  seaBreezeKmh: 6,
  windDirDeg: 345,
  waveM: 2.2,
  dryWeatherCode: 2,
  getRainPct: () => 10,
};

const MOSTLY_SUNNY: DayProfile = {
  ...SUNNY,
  windKmh: 8,
  windDirDeg: 300,
  waveM: 1.1,
  dryWeatherCode: 1,
  getRainPct: (solarHour) => solarHour / 2,
};

const MORNING_DRIZZLE: DayProfile = {
  ...SUNNY,
  windDirDeg: 270,
  dryWeatherCode: 2,
  getRainPct: (solarHour) => Math.min(70, Math.max(5, 30 + (10 - solarHour) * 12)),
};

/** Only the hour around noon is dry: half of the default stay, so the plan is partial. */
const SHOWERS: DayProfile = {
  ...SUNNY,
  windKmh: 11,
  seaBreezeKmh: 5,
  windDirDeg: 235,
  waveM: 1.2,
  dryWeatherCode: 2,
  wetWeatherCode: 80,
  getRainPct: (solarHour) =>
    solarHour >= 11.5 && solarHour < 12.5 ? 25 : Math.min(70, 38 + Math.abs(solarHour - 12) * 6),
};

const RAINY: DayProfile = {
  ...SHOWERS,
  windKmh: 17,
  windDirDeg: 210,
  waveM: 1.6,
  wetWeatherCode: 63,
  getRainPct: (solarHour) => 90 - Math.abs(solarHour - 11) * 2,
};

export const STORM: DayProfile = {
  windKmh: 52,
  seaBreezeKmh: 10,
  windDirDeg: 225,
  waveM: 4,
  dryWeatherCode: 3,
  wetWeatherCode: 95,
  getRainPct: () => 95,
};

/** Six days long, so that a week holds every kind of day even when today is almost over. */
const DAY_CYCLE = [SUNNY, WINDY, MOSTLY_SUNNY, MORNING_DRIZZLE, SHOWERS, RAINY];

export function getCycleProfile(dayIndex: number): DayProfile {
  return DAY_CYCLE[dayIndex % DAY_CYCLE.length] ?? SUNNY;
}
