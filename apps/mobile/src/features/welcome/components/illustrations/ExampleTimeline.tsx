import { Canvas, Path, RoundedRect } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { factorIcons } from '../../../../components/weather/factorIcons';
import { useFormatter } from '../../../../i18n/useFormatter';
import { applyOpacity } from '../../../../theme/colors';
import { useTheme } from '../../../../theme/ThemeProvider';
import { spacing } from '../../../../theme/tokens';
import { useEntranceProgress } from '../../hooks/useIllustrationMotion';
import { EXAMPLE_OUTING } from '../../model/panels';
import { StrokePath } from './StrokePath';

const HOUR_COUNT = 12;
const HOUR_WIDTH = 21;
const LANE_HEIGHT = 18;
const LANES_TOP = 46;
const WINDOW = { startIndex: 4, hourCount: 2 };
/** Each factor passes from `startIndex` up to `endIndex`; all of them pass only in WINDOW. */
const LANES = [
  { factor: 'daylight', startIndex: 1, endIndex: 12 },
  { factor: 'tide', startIndex: 3, endIndex: 6 },
  { factor: 'temperature', startIndex: 4, endIndex: 11 },
  { factor: 'wind', startIndex: 0, endIndex: 8 },
] as const;
const CHART_WIDTH = HOUR_COUNT * HOUR_WIDTH;
const CHART_HEIGHT = LANES_TOP + LANES.length * LANE_HEIGHT;
const TIDE_CURVE = 'M2 10 C36 10 58 35 95 35 S170 6 212 6 Q234 6 250 13';

interface LaneProps {
  lane: (typeof LANES)[number];
  laneIndex: number;
  color: string;
  isActive: boolean;
}

function PassingHours({ lane, laneIndex, color, isActive }: LaneProps) {
  const progress = useEntranceProgress(isActive, laneIndex + 2);
  const fullWidth = (lane.endIndex - lane.startIndex) * HOUR_WIDTH;
  const width = useDerivedValue(() => fullWidth * progress.get());
  const y = LANES_TOP + laneIndex * LANE_HEIGHT + 3;
  return (
    <RoundedRect
      x={lane.startIndex * HOUR_WIDTH}
      y={y}
      width={width}
      height={11}
      r={5.5}
      color={color}
    />
  );
}

/** A miniature of Home's timeline: the curve is drawn, the lanes fill, and the window appears. */
export function ExampleTimeline({ isActive }: { isActive: boolean }) {
  const { colors } = useTheme();
  const { formatLocalTime } = useFormatter();
  const curveProgress = useEntranceProgress(isActive, 1);
  const windowProgress = useEntranceProgress(isActive, LANES.length + 3);
  const tracks = LANES.map((_, index) => `M2 ${LANES_TOP + index * LANE_HEIGHT + 8.5} H250`);
  return (
    <View style={styles.timeline}>
      <View style={styles.icons}>
        {LANES.map(({ factor }) => (
          <Icon key={factor} icon={factorIcons[factor]} color="textSecondary" size={14} />
        ))}
      </View>
      <View>
        <Text allowFontScaling={false} variant="label" align="center" style={styles.windowLabel}>
          {`${formatLocalTime(EXAMPLE_OUTING.windowStart)}–${formatLocalTime(EXAMPLE_OUTING.windowEnd)}`}
        </Text>
        <Canvas style={styles.chart}>
          <Path
            path={`${TIDE_CURVE} V42 H2 Z`}
            color={applyOpacity(colors.chart, 0.16)}
            opacity={curveProgress}
          />
          <RoundedRect
            x={WINDOW.startIndex * HOUR_WIDTH}
            y={0}
            width={WINDOW.hourCount * HOUR_WIDTH}
            height={CHART_HEIGHT}
            r={8}
            color={applyOpacity(colors.warm, 0.4)}
            opacity={windowProgress}
          />
          <StrokePath
            path={TIDE_CURVE}
            strokeWidth={2.5}
            color={colors.chart}
            end={curveProgress}
          />
          <StrokePath path={tracks.join(' ')} strokeWidth={3} color={colors.border} />
          {LANES.map((lane, laneIndex) => (
            <PassingHours
              key={lane.factor}
              lane={lane}
              laneIndex={laneIndex}
              color={colors.chart}
              isActive={isActive}
            />
          ))}
        </Canvas>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  icons: { height: LANES.length * LANE_HEIGHT, justifyContent: 'space-around' },
  windowLabel: { width: (2 * WINDOW.startIndex + WINDOW.hourCount) * HOUR_WIDTH, marginBottom: 2 },
  chart: { width: CHART_WIDTH, height: CHART_HEIGHT },
});
