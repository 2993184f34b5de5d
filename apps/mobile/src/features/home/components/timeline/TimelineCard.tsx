import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Card } from '../../../../components/ui/Card';
import { Text } from '../../../../components/ui/Text';
import type { TidePoint, TideSource } from '../../../../domain/forecast/types';
import { hasWindow } from '../../../../domain/plan/computePlan';
import { buildTimeline } from '../../../../domain/plan/timeline';
import type { Plan } from '../../../../domain/plan/types';
import { isTidal } from '../../../../domain/tide/tidePreference';
import { getTideHeight } from '../../../../domain/tide/tideState';
import { toEpochMs } from '../../../../domain/time/instant';
import { useFormatter } from '../../../../i18n/useFormatter';
import { spacing } from '../../../../theme/tokens';
import { selectHour, useSelectedHour } from '../../../selection/hooks/useSelection';
import { AXIS_HEIGHT, layoutTimeline, trimTimeline } from '../../model/timelineLayout';
import { describeHour, summarizeTimeline } from '../../model/timelineText';
import type { HomeInput } from '../../model/types';
import { CardHeading } from '../CardHeading';
import { DaylightTimes } from './DaylightTimes';
import { TimelineDrawing } from './TimelineDrawing';
import { TimelineLabels } from './TimelineLabels';
import { TimelineReadout } from './TimelineReadout';
import { useTimelineCursor } from './useTimelineCursor';

const NO_TIDE_POINTS: TidePoint[] = [];
/** Used until the card is measured. */
const INITIAL_WIDTH = 256;

function getMissingTideKey({ kind }: TideSource) {
  return `weather.tide.${kind === 'inland' || kind === 'negligible' ? kind : 'unavailable'}` as const;
}

/** The tide curve above one lane per factor: why the window is where it is. */
export function TimelineCard({ input, plan }: { input: HomeInput; plan: Plan }) {
  const { place, forecast, date, now } = input;
  const format = useFormatter(place.timezone);
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const tidePoints = isTidal(forecast.tideSource) ? forecast.tidePoints : NO_TIDE_POINTS;
  const timeline = useMemo(() => trimTimeline(buildTimeline(input)), [input]);
  const layout = useMemo(
    () => layoutTimeline(timeline, tidePoints, width),
    [timeline, tidePoints, width],
  );

  const { checks } = timeline;
  const selectedHour = useSelectedHour(place);
  const selectedIndex = checks.findIndex(({ timeMs }) => timeMs === toEpochMs(selectedHour ?? 0));
  const selectedCheck = checks[selectedIndex];
  const selectedText = selectedCheck && describeHour(selectedCheck, tidePoints, format);

  function selectIndex(index: number) {
    const check = checks[index];
    if (check) selectHour(place, check.timeMs, date);
  }

  const { cursorIndex, gesture } = useTimelineCursor({
    hourCount: checks.length,
    hourWidth: layout.hourWidth,
    selectedIndex,
    onSelectIndex: selectIndex,
  });

  const nowMs = now.getTime();
  const nowHeightM = getTideHeight(tidePoints, nowMs);
  const nowPoint =
    nowMs >= timeline.startMs && nowMs < timeline.endMs
      ? { x: layout.getX(nowMs), y: nowHeightM === null ? null : layout.getY(nowHeightM) }
      : null;
  const planWindow = hasWindow(plan)
    ? { startMs: toEpochMs(plan.windowStart), endMs: toEpochMs(plan.windowEnd) }
    : null;

  return (
    <Card style={styles.card}>
      <CardHeading title={format.t('home.timeline.title')}>
        <DaylightTimes daylight={timeline.daylight} format={format} />
      </CardHeading>
      {layout.curve.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {format.t(getMissingTideKey(forecast.tideSource))}
        </Text>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={summarizeTimeline(timeline, tidePoints, format)}
          aria-valuetext={selectedText && `${selectedText.values}. ${selectedText.verdict}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
          style={{ height: layout.lanesBottom + AXIS_HEIGHT }}
        >
          <TimelineDrawing {...{ timeline, layout, planWindow, nowPoint, cursorIndex }} />
          <TimelineLabels timeline={timeline} layout={layout} nowX={nowPoint?.x} format={format} />
        </View>
      </GestureDetector>
      <TimelineReadout {...{ checks, tidePoints, cursorIndex, format }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
