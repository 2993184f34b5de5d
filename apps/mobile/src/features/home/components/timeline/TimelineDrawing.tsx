import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  LinearGradient,
  Path,
  RoundedRect,
  vec,
} from '@shopify/react-native-skia';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Timeline } from '../../../../domain/plan/timeline';
import type { Interval } from '../../../../domain/time/instant';
import { applyOpacity, type ThemeColors } from '../../../../theme/colors';
import { useTheme } from '../../../../theme/ThemeProvider';
import { GUTTER_WIDTH, LANE_HEIGHT, type TimelineLayout } from '../../model/timelineLayout';

interface PartProps {
  layout: TimelineLayout;
  colors: ThemeColors;
}

function TideCurve({ layout, colors }: PartProps) {
  const { curve, extremes, lanesTop } = layout;
  const [first] = curve;
  if (!first) return null;
  const line = `M${curve.map(({ x, y }) => `${x} ${y}`).join(' L')}`;
  return (
    <>
      <Path path={`${line} V${lanesTop} H${first.x} Z`}>
        <LinearGradient
          start={vec(0, 40)}
          end={vec(0, lanesTop)}
          colors={[applyOpacity(colors.chart, 0.34), applyOpacity(colors.chart, 0)]}
        />
      </Path>
      <Path path={line} style="stroke" strokeWidth={2.5} strokeJoin="round" color={colors.chart} />
      {extremes.map(({ timeMs, x, y }) => (
        <Group key={timeMs}>
          <Circle cx={x} cy={y} r={5.5} color={colors.chart} />
          <Circle cx={x} cy={y} r={3} color={colors.card} />
        </Group>
      ))}
    </>
  );
}

/** A pass is a thick mark, a failure a thin one, and missing data a dot. */
function FactorLanes({ layout, colors, lanes }: PartProps & Pick<Timeline, 'lanes'>) {
  const { hourWidth, lanesTop } = layout;
  const marks = {
    pass: { width: hourWidth - 2, height: 11, color: colors.chart },
    fail: { width: hourWidth - 2, height: 3, color: colors.outline },
    unchecked: { width: 3, height: 3, color: colors.outline },
  };
  return lanes.flatMap(({ factor, statuses }, laneIndex) =>
    statuses.map((status, hourIndex) => (
      <RoundedRect
        key={`${factor}-${hourIndex}`}
        x={GUTTER_WIDTH + (hourIndex + 0.5) * hourWidth - marks[status].width / 2}
        y={lanesTop + (laneIndex + 0.5) * LANE_HEIGHT - marks[status].height / 2}
        r={4.5}
        {...marks[status]}
      />
    )),
  );
}

interface TimelineDrawingProps {
  timeline: Timeline;
  layout: TimelineLayout;
  planWindow: Interval | null;
  /** `y` is null when there is no tide curve. */
  nowPoint: { x: number; y: number | null } | null;
  /** The explored hour, or -1. */
  cursorIndex: SharedValue<number>;
}

const MARKER_TOP = 20;

export function TimelineDrawing(props: TimelineDrawingProps) {
  const { timeline, layout, planWindow, nowPoint, cursorIndex } = props;
  const { colors } = useTheme();
  const { width, hourWidth, lanesBottom, getX } = layout;
  const markerHeight = lanesBottom + 2 - MARKER_TOP;
  const cursorX = useDerivedValue(() => GUTTER_WIDTH + cursorIndex.get() * hourWidth);
  const cursorOpacity = useDerivedValue(() => (cursorIndex.get() < 0 ? 0 : 1));

  return (
    <Canvas style={{ width: width + 1, height: lanesBottom + 4 }}>
      {planWindow && (
        <RoundedRect
          x={getX(planWindow.startMs)}
          y={MARKER_TOP}
          width={getX(planWindow.endMs) - getX(planWindow.startMs)}
          height={markerHeight}
          r={8}
          color={colors.windowHighlight}
        />
      )}
      <TideCurve layout={layout} colors={colors} />
      <FactorLanes layout={layout} colors={colors} lanes={timeline.lanes} />
      {nowPoint && (
        <Line
          p1={vec(nowPoint.x, MARKER_TOP)}
          p2={vec(nowPoint.x, lanesBottom)}
          style="stroke"
          strokeWidth={1}
          color={colors.textSecondary}
        >
          <DashPathEffect intervals={[2, 3]} />
        </Line>
      )}
      {nowPoint && nowPoint.y !== null && (
        <Circle cx={nowPoint.x} cy={nowPoint.y} r={5} color={colors.text} />
      )}
      <RoundedRect
        x={cursorX}
        y={MARKER_TOP}
        width={hourWidth}
        height={markerHeight}
        r={6}
        style="stroke"
        strokeWidth={1.5}
        color={colors.text}
        opacity={cursorOpacity}
      />
    </Canvas>
  );
}
