export { MapPickerScreen as default } from '../src/features/setup/screen/MapPickerScreen';
