export { LegalScreen as default } from '../../src/features/legal/screen/LegalScreen';
