export { SharedPlanScreen as default } from '../../src/features/sharing/screen/SharedPlanScreen';
