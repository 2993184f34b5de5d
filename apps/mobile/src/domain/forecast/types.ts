import type { components } from '../../services/api/schema.generated';

type Schemas = components['schemas'];

export type Forecast = Schemas['Forecast'];
export type ForecastHour = Schemas['ForecastHour'];
export type ConfidenceLevel = Schemas['Confidence'];
export type TidePoint = Schemas['TidePoint'];
export type TideSource = Schemas['TideSource'];
export type Attribution = Schemas['Attribution'];
export type Tides = Pick<Forecast, 'timezone' | 'tidePoints' | 'tideSource' | 'attributions'>;
export type WindGrid = Schemas['WindGrid'];
