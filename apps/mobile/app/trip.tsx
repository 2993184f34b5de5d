export { TripScreen as default } from '../src/features/trips/screen/TripScreen';
