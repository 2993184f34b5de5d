export { FeedbackScreen as default } from '../src/features/support/screen/FeedbackScreen';
