export { RenamePlaceScreen as default } from '../src/features/places/screen/RenamePlaceScreen';
