import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PillButton } from '../../../components/ui/PillButton';
import {
  applyPreset,
  findMatchingPreset,
  PRESET_IDS,
  type PresetId,
} from '../../../domain/records/presets';
import type { RoutineSettings } from '../../../domain/records/routine';
import { playSelectionHaptic } from '../../../platform/haptics';
import { spacing } from '../../../theme/tokens';
import { useRoutineValues } from '../hooks/useRoutineValues';

export function PresetPicker({ hasTide }: { hasTide: boolean }) {
  const { t } = useTranslation();
  const { reset, trigger } = useFormContext<RoutineSettings>();
  const routine = useRoutineValues();
  const matchingId = findMatchingPreset(
    hasTide ? routine : { ...routine, tidePref: 'any' },
    hasTide,
  );

  function selectPreset(presetId: PresetId) {
    playSelectionHaptic();
    reset(applyPreset(routine, presetId, hasTide), { keepDefaultValues: true });
    void trigger();
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('routine.presets.title')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.presets}
    >
      {PRESET_IDS.map((presetId) => (
        <PillButton
          key={presetId}
          role="radio"
          aria-checked={presetId === matchingId}
          variant={presetId === matchingId ? 'filled' : 'surface'}
          label={t(`routine.presets.${presetId}`)}
          style={styles.preset}
          onPress={() => selectPreset(presetId)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the screen's edges, through its side padding.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  presets: { gap: 6, paddingHorizontal: spacing.lg },
  preset: { paddingHorizontal: spacing.md },
});
