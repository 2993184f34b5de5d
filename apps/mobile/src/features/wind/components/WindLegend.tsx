import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import type { Formatter } from '../../../i18n/createFormatter';
import { radius, spacing } from '../../../theme/tokens';
import { windColors } from '../../../theme/windColors';
import { SCALE_MAX_KMH } from '../model/windScale';

export function WindLegend({ format }: { format: Formatter }) {
  const { t, formatWind, formatWindValue } = format;
  const unit = t(`common.unit.${format.units.wind}`);
  const ticks = [
    { align: 'left', label: formatWindValue(0) },
    { align: 'center', label: formatWindValue(SCALE_MAX_KMH / 2) },
    {
      align: 'right',
      label: t('wind.legend.maximum', { value: formatWindValue(SCALE_MAX_KMH), unit }),
    },
  ] as const;
  return (
    <View
      accessible
      role="img"
      aria-label={t('wind.legend.label', { speed: formatWind(SCALE_MAX_KMH) })}
      style={styles.legend}
    >
      <LinearGradient
        colors={windColors}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.scale}
      />
      <View style={styles.ticks}>
        {ticks.map(({ align, label }) => (
          <Text
            key={align}
            variant="micro"
            color="textSecondary"
            align={align}
            maxFontSizeMultiplier={1.1}
            style={styles.tick}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs, paddingTop: spacing.sm },
  scale: { height: 5, borderRadius: radius.pill },
  ticks: { flexDirection: 'row' },
  tick: { flex: 1 },
});
