export { NotFoundScreen as default } from '../src/features/errors/screen/NotFoundScreen';
