export { EditRoutineScreen as default } from '../src/features/routine/screen/EditRoutineScreen';
