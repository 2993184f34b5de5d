import { useController, useFormContext, useFormState } from 'react-hook-form';

import type { RoutineSettings } from '../../../domain/records/routine';

/**
 * One field of the routine form. Errors appear when editing ends, since half-typed text is often
 * invalid, and clear on any change, since a rule can span two fields.
 */
export function useRoutineField<Name extends keyof RoutineSettings>(name: Name) {
  const { trigger } = useFormContext<RoutineSettings>();
  const { errors } = useFormState<RoutineSettings>();
  const { field, fieldState } = useController<RoutineSettings, Name>({ name });
  const validate = () => void trigger();
  return {
    value: field.value,
    errorCode: fieldState.error?.message,
    validate,
    setValue: (value: RoutineSettings[Name]) => {
      field.onChange(value);
      if (Object.keys(errors).length > 0) validate();
    },
  };
}
