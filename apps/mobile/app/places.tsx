export { PlacesScreen as default } from '../src/features/places/screen/PlacesScreen';
