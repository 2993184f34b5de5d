import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../components/ui/FieldError';
import type { RoutineSettings } from '../../../domain/records/routine';
import { spacing } from '../../../theme/tokens';

export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

interface RoutineFieldErrorProps {
  names: readonly (keyof RoutineSettings)[];
  message?: string;
}

/** An inline error. The form's first one scrolls into view when saving is refused. */
export function RoutineFieldError({ names, message }: RoutineFieldErrorProps) {
  const scrollIntoView = use(ScrollIntoViewContext);
  const { errors, submitCount } = useFormState<RoutineSettings>();
  const viewRef = useRef<View>(null);

  const revealFirstError = useEffectEvent(() => {
    const [firstInvalidName] = Object.keys(errors);
    const isFirstError = names.some((name) => name === firstInvalidName);
    if (isFirstError && viewRef.current) scrollIntoView?.(viewRef.current);
  });
  useEffect(() => {
    if (submitCount > 0) revealFirstError();
  }, [submitCount]);

  if (!message) return null;
  return (
    <View ref={viewRef} collapsable={false} style={styles.error}>
      <FieldError message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: spacing.sm },
});
