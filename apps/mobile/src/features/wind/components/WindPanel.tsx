import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/ui/IconButton';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { isDeviceTime } from '../../../domain/time/zoneOffset';
import type { Formatter } from '../../../i18n/createFormatter';
import { useNow } from '../../../services/device/clockStore';
import { radius, size, spacing } from '../../../theme/tokens';
import type { HourControl } from '../hooks/useHourControl';
import type { WindData } from '../hooks/useWindData';
import { DayAxis } from './DayAxis';
import { HourSlider } from './HourSlider';
import { WindLegend } from './WindLegend';
import { PANEL_MAX_FONT_SCALE, WindReadout } from './WindReadout';

interface WindPanelProps {
  data: WindData;
  control: HourControl;
  format: Formatter;
}

export function WindPanel({ data, control, format }: WindPanelProps) {
  const { t } = format;
  const now = useNow();
  const hasSlider = data.hours.length > 1;
  return (
    <>
      <View style={styles.heading}>
        {hasSlider && (
          <IconButton
            variant="filled"
            icon={control.isPlaying ? Pause : Play}
            label={t(control.isPlaying ? 'wind.pause' : 'wind.play')}
            onPress={control.togglePlayback}
          />
        )}
        <WindReadout data={data} hourIndex={control.hourIndex} format={format} />
      </View>
      {hasSlider && <HourSlider hours={data.hours} control={control} format={format} />}
      {hasSlider && <DayAxis times={data.grid.times} format={format} />}
      {data.isExpired && (
        <Text variant="label" color="warning" maxFontSizeMultiplier={PANEL_MAX_FONT_SCALE}>
          {t('wind.lastSavedHour')}
        </Text>
      )}
      <WindLegend format={format} />
      <View style={styles.footer}>
        {!isDeviceTime(format.timezone, now) && (
          <Text variant="micro" color="textSecondary" maxFontSizeMultiplier={1.1}>
            {t('wind.beachTime')}
          </Text>
        )}
        {data.grid.attributions.map(({ text, url }) => (
          <Touchable
            key={text}
            role="link"
            hitSlop={spacing.md}
            style={styles.attribution}
            onPress={() => void Linking.openURL(url)}
          >
            <Text variant="micro" color="primary" maxFontSizeMultiplier={1.1} style={styles.link}>
              {text}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

export function WindPanelSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <View style={styles.heading}>
        <Skeleton width={size.touchTarget} height={size.touchTarget} borderRadius={radius.pill} />
        <View style={styles.skeletonTexts}>
          <Skeleton width="45%" height={18} />
          <Skeleton width="70%" height={12} />
        </View>
      </View>
      <Skeleton height={size.touchTarget} />
      <Skeleton height={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  attribution: { maxWidth: '100%', paddingVertical: 3 },
  link: { textDecorationLine: 'underline' },
  skeleton: { gap: spacing.lg, paddingBottom: 34 },
  skeletonTexts: { flex: 1, gap: spacing.sm },
});
