import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { factorIcons } from '../../../../components/weather/factorIcons';
import type { Timeline } from '../../../../domain/plan/timeline';
import { getLocalClock } from '../../../../domain/time/zonedTime';
import type { Formatter } from '../../../../i18n/createFormatter';
import type { ColorRole } from '../../../../theme/colors';
import { LANE_HEIGHT, type TimelineLayout } from '../../model/timelineLayout';

const LABEL_WIDTH = 120;
/** Half the width of a tide label, which must stay inside the card. */
const EDGE_MARGIN = 36;
const AXIS_STEP_HOURS = 3;

interface ChartLabelProps {
  x: number;
  top: number;
  color?: ColorRole;
  children: string;
}

function ChartLabel({ x, top, color, children }: ChartLabelProps) {
  return (
    <Text
      variant="micro"
      align="center"
      color={color}
      maxFontSizeMultiplier={1.2}
      style={[styles.label, { top, left: x - LABEL_WIDTH / 2 }]}
    >
      {children}
    </Text>
  );
}

interface TimelineLabelsProps {
  timeline: Timeline;
  layout: TimelineLayout;
  nowX: number | undefined;
  format: Formatter;
}

export function TimelineLabels({ timeline, layout, nowX, format }: TimelineLabelsProps) {
  const { t } = format;
  const { width, extremes, lanesTop, lanesBottom, getX } = layout;
  const axisHours = timeline.checks.filter(
    ({ timeMs }) => getLocalClock(timeMs, format.timezone).hour % AXIS_STEP_HOURS === 0,
  );
  return (
    <View aria-hidden style={styles.overlay}>
      {nowX !== undefined && (
        <ChartLabel x={nowX} top={2}>
          {t('common.now')}
        </ChartLabel>
      )}
      {extremes.map(({ timeMs, type, x, y }) => (
        <ChartLabel
          key={timeMs}
          x={Math.min(x, width - EDGE_MARGIN)}
          top={type === 'high' ? y - 23 : y + 8}
        >
          {t(`home.timeline.${type}`, { time: format.formatTime(timeMs) })}
        </ChartLabel>
      ))}
      {timeline.lanes.map(({ factor }, laneIndex) => (
        <View key={factor} style={[styles.laneIcon, { top: lanesTop + laneIndex * LANE_HEIGHT }]}>
          <Icon icon={factorIcons[factor]} color="textSecondary" size={15} />
        </View>
      ))}
      {axisHours.map(({ timeMs }) => (
        <ChartLabel key={timeMs} x={getX(timeMs)} top={lanesBottom + 8} color="textSecondary">
          {format.formatAxisHour(timeMs)}
        </ChartLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute', width: LABEL_WIDTH },
  laneIcon: { position: 'absolute', height: LANE_HEIGHT, justifyContent: 'center' },
});
