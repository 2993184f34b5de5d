import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { WindHour } from '../../../domain/wind/windHours';
import type { Formatter } from '../../../i18n/createFormatter';
import { useNow } from '../../../services/device/clockStore';
import { formatDayAndTime } from '../../forecast/model/formatDayAndTime';
import { useRoundedValue } from '../hooks/useRoundedValue';
import { describeBeachWind } from '../model/windText';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableHourProps {
  hours: readonly WindHour[];
  hourIndex: SharedValue<number>;
  format: Formatter;
  onChange: (index: number) => void;
  children: ReactNode;
}

/** The slider as screen readers see it. A new hour renders this wrapper but not its children. */
export function AdjustableHour({ hours, hourIndex, format, ...props }: AdjustableHourProps) {
  const lastIndex = hours.length - 1;
  const index = useRoundedValue(hourIndex, lastIndex);
  const { time, beachWind } = hours[index]!;
  const dayAndTime = formatDayAndTime(format, time, useNow());
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={format.t('wind.slider')}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={index}
      aria-valuetext={`${dayAndTime}. ${describeBeachWind(beachWind, format)}`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const nextIndex = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
        if (nextIndex >= 0 && nextIndex <= lastIndex) props.onChange(nextIndex);
      }}
    >
      {props.children}
    </View>
  );
}
