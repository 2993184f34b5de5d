import { DataFooter } from '../../../components/weather/DataFooter';
import type { PlaceLocation } from '../../../domain/records/place';
import { useForecasts } from '../../../services/forecast/useForecast';

/** The disclaimer and credits for the forecasts of `places`. Renders nothing before the first. */
export function ForecastCredits({ places }: { places: readonly PlaceLocation[] }) {
  const forecasts = useForecasts(places).flatMap(({ data }) => data ?? []);
  if (forecasts.length === 0) return null;
  const attributions = forecasts.flatMap((forecast) => forecast.attributions);
  return (
    <DataFooter
      attributions={[...new Map(attributions.map((item) => [item.text, item])).values()]}
      isSimulated={forecasts.some(({ simulated }) => simulated)}
    />
  );
}
