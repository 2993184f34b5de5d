export { ForecastScreen as default } from '../../src/features/forecast/screen/ForecastScreen';
