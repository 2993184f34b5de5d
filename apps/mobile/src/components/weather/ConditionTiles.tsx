import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import { StyleSheet, View } from 'react-native';

import { getRainRisk, getSwimComfort, getUvCategory } from '../../domain/comfort/badges';
import type { Conditions } from '../../domain/comfort/conditions';
import { getCompassPoint } from '../../domain/units/compass';
import type { Formatter } from '../../i18n/createFormatter';
import { useFormatter } from '../../i18n/useFormatter';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useScreenLayout } from '../ui/useScreenLayout';
import { factorIcons } from './factorIcons';

interface Tile {
  measure: 'air' | 'wind' | 'rain' | 'waves' | 'water' | 'uv';
  icon: LucideIcon;
  /** Null when the forecast lacks the value. */
  value: string | null;
  note: string | null;
}

function listTiles(conditions: Conditions, format: Formatter): Tile[] {
  const { t, formatTemperature } = format;
  const { tempC, apparentTempC, gustKmh, rainPct, waveM, wavePeriodS, waterTempC, uvIndex } =
    conditions;
  const direction = t(`weather.compass.${getCompassPoint(conditions.windDirDeg)}`);
  const rainRisk = getRainRisk(rainPct?.max ?? null);
  const swim = getSwimComfort({ waterTempC: waterTempC?.mean ?? null, tempC: tempC.mean });
  return [
    {
      measure: 'air',
      icon: factorIcons.temperature,
      value: formatTemperature(tempC),
      note:
        apparentTempC && t('weather.feelsLike', { temperature: formatTemperature(apparentTempC) }),
    },
    {
      measure: 'wind',
      icon: factorIcons.wind,
      value: format.formatWind(conditions.windKmh),
      note: gustKmh
        ? t('weather.windFromWithGusts', { direction, gust: format.formatWindValue(gustKmh.max) })
        : t('weather.windFrom', { direction }),
    },
    {
      measure: 'rain',
      icon: factorIcons.rain,
      value: rainPct && format.formatPercent(rainPct.max),
      note: rainRisk && t(`weather.rainRisk.${rainRisk}`),
    },
    {
      measure: 'waves',
      icon: factorIcons.wave,
      value: waveM && format.formatHeight(waveM.max),
      note: wavePeriodS && t('weather.wavePeriod', { count: Math.round(wavePeriodS.mean) }),
    },
    {
      measure: 'water',
      icon: Droplet,
      value: waterTempC && formatTemperature(waterTempC.mean),
      note: t(`weather.${swim.isEstimatedFromAir ? 'swimFromAir' : 'swim'}.${swim.level}`),
    },
    {
      measure: 'uv',
      icon: factorIcons.uv,
      value: uvIndex && format.formatNumber(Math.round(uvIndex.max)),
      note: uvIndex && t(`weather.uv.${getUvCategory(uvIndex.max)}`),
    },
  ];
}

/** Air, wind, rain, waves, water and UV over one or more hours. */
export function ConditionTiles({ conditions }: { conditions: Conditions }) {
  const format = useFormatter();
  const { t } = format;
  const { isNarrow, hasLargeText } = useScreenLayout();
  return (
    <View style={styles.grid}>
      {listTiles(conditions, format).map(({ measure, icon, value, note }) => (
        <Card key={measure} accessible style={[styles.tile, hasLargeText && styles.fullWidthTile]}>
          <View style={styles.label}>
            <Icon icon={icon} color="textSecondary" size={16} />
            <Text variant="label" color="textSecondary">
              {t(`weather.measure.${measure}`)}
            </Text>
          </View>
          <Text
            variant={value && !isNarrow ? 'heading' : 'cardTitle'}
            color={value ? 'text' : 'textSecondary'}
          >
            {value ?? t('common.unavailable')}
          </Text>
          {(!!note || !value) && (
            <Text variant="caption" color="textSecondary">
              {note ?? t('weather.noValue')}
            </Text>
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2 },
  fullWidthTile: { flexBasis: '100%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: 2 },
});
