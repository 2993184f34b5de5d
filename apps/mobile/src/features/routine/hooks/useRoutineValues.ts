import { useWatch } from 'react-hook-form';

import type { RoutineSettings } from '../../../domain/records/routine';

/** The form's current values, which may be invalid. The caller renders on every change. */
export function useRoutineValues(): RoutineSettings {
  return useWatch({ compute: (values: RoutineSettings) => values });
}
