import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { ExpandableRow } from '../../../components/ui/ExpandableRow';
import { Text } from '../../../components/ui/Text';
import { factorIcons } from '../../../components/weather/factorIcons';
import { COMPASS_POINTS, type CompassPoint } from '../../../domain/units/compass';
import { playSelectionHaptic } from '../../../platform/haptics';
import { spacing } from '../../../theme/tokens';
import { useRoutineField } from '../hooks/useRoutineField';
import { CompassPicker } from './CompassPicker';

export function WindDirectionRow() {
  const { t } = useTranslation();
  const { value, setValue } = useRoutineField('windDirections');
  const selectedPoints = value ?? [];
  const summary = selectedPoints.map((point) => t(`weather.compass.${point}`)).join(', ');

  function togglePoint(toggledPoint: CompassPoint) {
    const points = COMPASS_POINTS.filter((point) =>
      point === toggledPoint ? !selectedPoints.includes(point) : selectedPoints.includes(point),
    );
    playSelectionHaptic();
    setValue(points.length > 0 ? points : null);
  }

  return (
    <ExpandableRow
      icon={factorIcons.windDirection}
      title={t('weather.factor.windDirection')}
      value={summary || t('routine.limits.anyDirection')}
    >
      <View style={styles.editor}>
        <Text variant="caption" color="textSecondary">
          {t('routine.hint.windDirections')}
        </Text>
        <CompassPicker selectedPoints={selectedPoints} onToggle={togglePoint} />
        {value && (
          <Button
            variant="text"
            label={t('routine.limits.remove')}
            onPress={() => setValue(null)}
          />
        )}
      </View>
    </ExpandableRow>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md, paddingBottom: spacing.md },
});
