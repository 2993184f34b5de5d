import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { getSkyKey, SkyIcon } from '../../../components/weather/SkyIcon';
import { getSkyCondition } from '../../../domain/comfort/skyCondition';
import { getSunState } from '../../../domain/daylight/sunState';
import { findForecastHour } from '../../../domain/forecast/forecastHours';
import type { Forecast } from '../../../domain/forecast/types';
import type { Place } from '../../../domain/records/place';
import { useFormatter } from '../../../i18n/useFormatter';
import { useNow } from '../../../services/device/clockStore';
import { size, spacing } from '../../../theme/tokens';

interface CurrentConditionsCardProps {
  place: Place;
  forecast: Forecast;
  onPressPlace: () => void;
}

export function CurrentConditionsCard({
  place,
  forecast,
  onPressPlace,
}: CurrentConditionsCardProps) {
  const now = useNow();
  const { t, formatTemperature, formatWind } = useFormatter();
  const hour = findForecastHour(forecast, now);
  const sky = getSkyCondition(hour?.weatherCode);
  const { isSunUp } = getSunState(place, now);
  const measures = hour && [
    t('forecast.current.wind', { speed: formatWind(hour.windKmh) }),
    hour.waterTempC !== null &&
      t('forecast.current.water', { temperature: formatTemperature(hour.waterTempC) }),
  ];
  return (
    <Card variant="gradient" style={styles.card}>
      <Touchable
        aria-label={t('selection.switcher.open', { name: place.name })}
        style={styles.place}
        onPress={onPressPlace}
      >
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {place.name}
        </Text>
        <Icon icon={ChevronDown} size={17} />
      </Touchable>
      {hour && measures ? (
        <View accessible style={styles.conditions}>
          {sky && <SkyIcon sky={sky} isSunUp={isSunUp} size={44} />}
          <Text variant="figure">{formatTemperature(hour.tempC)}</Text>
          <View style={styles.texts}>
            <Text variant="bodyStrong">
              {[t('common.now'), sky && t(getSkyKey(sky, isSunUp))].filter(Boolean).join(' · ')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {measures.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </View>
      ) : (
        <Text color="textSecondary">{t('forecast.current.missing')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  place: {
    minHeight: size.touchTarget,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
  conditions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
