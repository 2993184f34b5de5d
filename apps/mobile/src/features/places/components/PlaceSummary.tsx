import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { PlanStatusIcon } from '../../../components/weather/PlanStatusIcon';
import { planStatusStyles } from '../../../components/weather/planStatusStyles';
import { SkyIcon } from '../../../components/weather/SkyIcon';
import { toneRoles } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, spacing } from '../../../theme/tokens';
import type { PlaceOutcome } from '../hooks/usePlaceOutcome';

function WeatherTile({ outcome: { sky, isSunUp, temperature } }: { outcome: PlaceOutcome }) {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.gradientStart, colors.gradientEnd]} style={styles.tile}>
      <SkyIcon sky={sky} isSunUp={isSunUp} size={26} />
      {!!temperature && <Text variant="cardTitle">{temperature}</Text>}
    </LinearGradient>
  );
}

/** A place's name, weather and outcome. */
export function PlaceSummary({ name, outcome }: { name: string; outcome: PlaceOutcome }) {
  const { t } = useTranslation();
  const { hasLargeText } = useScreenLayout();
  const { foreground } = toneRoles[planStatusStyles[outcome.status].tone];
  return (
    <>
      {!hasLargeText && <WeatherTile outcome={outcome} />}
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        {outcome.isLoading ? (
          <View role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
            <Skeleton width="70%" height={15} />
            <Skeleton width="50%" height={12} />
          </View>
        ) : (
          <>
            <View style={styles.headline}>
              <PlanStatusIcon status={outcome.status} />
              <Text variant="bodyStrong" color={foreground} style={styles.headlineText}>
                {outcome.headline}
              </Text>
            </View>
            <Text variant="caption" color="textSecondary">
              {outcome.detail}
            </Text>
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.card - spacing.sm,
  },
  texts: { flex: 1, justifyContent: 'center', gap: 2, paddingVertical: spacing.xs },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  headlineText: { flexShrink: 1 },
  skeleton: { gap: spacing.sm, paddingVertical: 3 },
});
