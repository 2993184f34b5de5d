export { SetupScreen as default } from '../src/features/setup/screen/SetupScreen';
