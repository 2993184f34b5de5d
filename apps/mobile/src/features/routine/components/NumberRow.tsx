import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Slider } from '../../../components/slider/Slider';
import { Button } from '../../../components/ui/Button';
import { ExpandableRow } from '../../../components/ui/ExpandableRow';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { useNumberField } from '../hooks/useNumberField';
import type { NumberFieldName } from '../model/fieldScales';
import { NumberInput } from './NumberInput';
import { RoutineFieldError } from './RoutineFieldError';

interface NumberRowProps {
  name: Exclude<NumberFieldName, `temp${string}` | `wind${string}`>;
  icon: LucideIcon;
  isInitiallyExpanded?: boolean;
}

export function NumberRow({ name, ...rowProps }: NumberRowProps) {
  const { t } = useTranslation();
  const field = useNumberField(name);
  return (
    <ExpandableRow
      {...rowProps}
      title={field.label}
      value={field.valueText}
      hasError={!!field.error}
    >
      <View style={styles.editor}>
        <View style={styles.inputRow}>
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {t(`routine.hint.${name}`)}
          </Text>
          <NumberInput field={field} />
          <Text aria-hidden variant="caption" color="textSecondary" style={styles.unit}>
            {field.scale.unitLabel}
          </Text>
        </View>
        <Slider stops={field.scale.stops} upper={field.slider} />
        <RoutineFieldError names={[name]} message={field.error} />
        {field.isOptional && field.value !== null && (
          <Button
            variant="text"
            label={t('routine.limits.remove')}
            onPress={() => field.setValue(null)}
          />
        )}
      </View>
    </ExpandableRow>
  );
}

const styles = StyleSheet.create({
  editor: { paddingBottom: spacing.sm },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  hint: { flex: 1 },
  unit: { minWidth: 32 },
});
