export { WeekScreen as default } from '../src/features/week/screen/WeekScreen';
