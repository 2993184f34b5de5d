import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Text } from '../../../components/ui/Text';
import type { Formatter } from '../../../i18n/createFormatter';
import { useNow } from '../../../services/device/clockStore';
import { formatDayAndTime } from '../../forecast/model/formatDayAndTime';
import { useRoundedValue } from '../hooks/useRoundedValue';
import type { WindData } from '../hooks/useWindData';
import { describeAreaWind, describeBeachWind, describeGustAndDirection } from '../model/windText';

/** The panel floats over the map and cannot scroll, so its text grows less than a page's. */
export const PANEL_MAX_FONT_SCALE = 1.4;

interface WindReadoutProps {
  data: WindData;
  hourIndex: SharedValue<number>;
  format: Formatter;
}

/** The hour on the map and the wind at the beach. Its label is the map's spoken summary. */
export function WindReadout({ data, hourIndex, format }: WindReadoutProps) {
  const index = useRoundedValue(hourIndex, data.hours.length - 1);
  const { time, beachWind } = data.hours[index]!;
  const title = formatDayAndTime(format, time, useNow());
  const subtitle = describeBeachWind(beachWind, format);
  const spokenTexts = [
    title,
    subtitle,
    beachWind && describeGustAndDirection(beachWind, format),
    describeAreaWind(data.grid, index, format),
  ];
  return (
    <View
      accessible
      testID="wind-readout"
      aria-label={spokenTexts.filter(Boolean).join('. ')}
      style={styles.readout}
    >
      <Text
        adjustsFontSizeToFit
        variant="cardTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={PANEL_MAX_FONT_SCALE}
      >
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={PANEL_MAX_FONT_SCALE}>
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1 },
});
