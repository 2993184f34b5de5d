import { createRecordStore } from './createRecordStore';
import { createPersistOptions } from './persistOptions';

export type { Records } from '../sync/recordWrites';
export type { NewPlace } from './createRecordStore';

export const useRecordStore = createRecordStore(createPersistOptions('records', 1));
