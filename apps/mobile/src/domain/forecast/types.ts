export interface ForecastHour {
  time: string;
  tempC: number;
  windKmh: number;
  windDirDeg: number;
  apparentTempC: number | null;
  gustKmh: number | null;
  rainPct: number | null;
  weatherCode: number | null;
  uvIndex: number | null;
  waveM: number | null;
  wavePeriodS: number | null;
  waterTempC: number | null;
  source: string;
  issuedAt: string;
  confidence: 'high' | 'medium' | 'low' | 'unknown';
}

export interface TidePoint {
  time: string;
  heightM: number;
  type: 'high' | 'low' | 'intermediate';
}

export interface TideSource {
  kind: 'station' | 'model' | 'negligible' | 'inland' | 'unavailable';
  confidence: ConfidenceLevel;
  stationName: string | null;
  locality: string | null;
  distanceKm: number | null;
  datum: string | null;
  stationsDisagree: boolean;
}

export interface Attribution {
  text: string;
  url: string;
}

export interface Tides {
  timezone: string;
  tidePoints: TidePoint[];
  tideSource: TideSource;
  attributions: Attribution[];
}

export interface Forecast extends Tides {
  hours: ForecastHour[];
  simulated: boolean;
}

export interface WindGrid {
  times: string[];
  latitudes: number[];
  longitudes: number[];
  points: {
    lat: number;
    lon: number;
    windKmh: (number | null)[];
    gustKmh: (number | null)[];
    windDirDeg: (number | null)[];
  }[];
  source: string;
  issuedAt: string;
  attributions: Attribution[];
  simulated: boolean;
}

export type ConfidenceLevel = ForecastHour['confidence'];
