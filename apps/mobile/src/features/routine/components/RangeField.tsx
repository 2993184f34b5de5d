import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Slider } from '../../../components/slider/Slider';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { factorIcons } from '../../../components/weather/factorIcons';
import { spacing } from '../../../theme/tokens';
import { useNumberField, type NumberField } from '../hooks/useNumberField';
import { NumberInput } from './NumberInput';
import { RoutineFieldError } from './RoutineFieldError';

const FIELD_NAMES = {
  temperature: ['tempMinC', 'tempMaxC'],
  wind: ['windMinKmh', 'windMaxKmh'],
} as const;

/** Thumbs that meet take one stored value: 64 °F is below 18 °C, though both read "64". */
function selectStop(field: NumberField, otherField: NumberField, stop: number) {
  if (stop === otherField.slider.value) field.setValue(otherField.value);
  else field.slider.onChange(stop);
}

export function RangeField({ factor }: { factor: keyof typeof FIELD_NAMES }) {
  const { t } = useTranslation();
  const names = FIELD_NAMES[factor];
  const min = useNumberField(names[0]);
  const max = useNumberField(names[1]);
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.group}>
          <Icon icon={factorIcons[factor]} color="primary" />
          <Text variant="bodyStrong">{t(`weather.factor.${factor}`)}</Text>
        </View>
        <View style={[styles.group, styles.inputs]}>
          <NumberInput field={min} />
          <Text aria-hidden>–</Text>
          <NumberInput field={max} />
          <Text aria-hidden variant="caption" color="textSecondary" style={styles.unit}>
            {min.scale.unitLabel}
          </Text>
        </View>
      </View>
      <Slider
        stops={min.scale.stops}
        lower={{ ...min.slider, onChange: (stop) => selectStop(min, max, stop) }}
        upper={{ ...max.slider, onChange: (stop) => selectStop(max, min, stop) }}
      />
      <RoutineFieldError names={names} message={min.error ?? max.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  group: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  inputs: { marginLeft: 'auto' },
  unit: { minWidth: 32 },
});
