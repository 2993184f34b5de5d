import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { Text } from '../../../components/ui/Text';
import { getScreenPoint } from '../../../domain/map/mercator';
import { sampleWind } from '../../../domain/wind/windField';
import { useFormatter } from '../../../i18n/useFormatter';
import type { MapInsets } from '../../../platform/map';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, spacing } from '../../../theme/tokens';
import { useRoundedValue } from '../hooks/useRoundedValue';
import type { WindData } from '../hooks/useWindData';
import { describeGustAndDirection } from '../model/windText';
import { MapAnchor, type MapAnchorProps } from './MapAnchor';

const RING_SIZE = 42;

interface WindCalloutProps extends MapAnchorProps {
  data: WindData;
  hourIndex: SharedValue<number>;
  insets: MapInsets;
  isAtBeach: boolean;
}

/** Rings the tapped arrow, and gives its speed, gust and direction at the hour on the map. */
export function WindCallout({ data, hourIndex, insets, isAtBeach, ...anchor }: WindCalloutProps) {
  const { position, region, viewport } = anchor;
  const { colors, floatingShadow } = useTheme();
  const format = useFormatter();
  const index = useRoundedValue(hourIndex, data.hours.length - 1);
  const wind = isAtBeach ? data.hours[index]?.beachWind : sampleWind(data.field, position, index);
  const bubbleSize = useSharedValue({ width: 0, height: 0 });

  // Above the arrow unless the header is in the way, and on screen for as long as the arrow is.
  const bubbleStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenPoint(position, region.get(), viewport.center);
    const { width, height } = bubbleSize.get();
    const gap = RING_SIZE / 2 + spacing.xs;
    const minLeft = Math.min(insets.left + spacing.sm, x);
    const maxLeft = Math.max(viewport.width - insets.right - spacing.sm, x) - width;
    const fitsAbove = y - gap - height > insets.top;
    return {
      opacity: width > 0 ? 1 : 0,
      transform: [
        { translateX: clamp(x - width / 2, minLeft, maxLeft) },
        { translateY: fitsAbove ? y - gap - height : y + gap },
      ],
    };
  });

  return (
    <>
      <MapAnchor {...anchor}>
        <View style={[styles.ring, { borderColor: colors.text }]} />
      </MapAnchor>
      <Animated.View
        accessible
        testID="wind-callout"
        style={[
          styles.bubble,
          { backgroundColor: colors.card, borderColor: colors.border, boxShadow: floatingShadow },
          bubbleStyle,
        ]}
        onLayout={({ nativeEvent: { layout } }) =>
          bubbleSize.set({ width: layout.width, height: layout.height })
        }
      >
        {wind && <Text variant="cardTitle">{format.formatWind(wind.windKmh)}</Text>}
        <Text variant="caption" color="textSecondary">
          {wind ? describeGustAndDirection(wind, format) : format.t('wind.noValue')}
        </Text>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, borderWidth: 2, borderRadius: radius.pill },
  bubble: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: 280,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.field,
    pointerEvents: 'none',
  },
});
