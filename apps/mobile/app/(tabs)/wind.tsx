export { WindScreen as default } from '../../src/features/wind/screen/WindScreen';
