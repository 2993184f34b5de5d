import { useMemo, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import type { ForecastHour } from '../../../domain/forecast/types';
import { listDailySummaries } from '../../../domain/plan/week';
import type { Place } from '../../../domain/records/place';
import type { LocalDate } from '../../../domain/time/calendar';
import { playSelectionHaptic } from '../../../platform/haptics';
import { useForecast } from '../../../services/forecast/useForecast';
import {
  selectDate,
  selectHour,
  useRoutine,
  useSelectedDate,
  useSelectedHour,
} from '../../selection/hooks/useSelection';
import { buildHourTable } from '../model/hourTable';

type SheetName = 'source' | 'hour' | 'places';

export function useForecastScreen(place: Place) {
  const remote = useForecast(place);
  const routine = useRoutine(place.id);
  const { date, today, now } = useSelectedDate(place);
  const selectedHour = useSelectedHour(place);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const { isWide, isShort } = useScreenLayout();
  // A tablet has room for all the hours beside the 7-day list.
  const [isTableExpanded, setIsTableExpanded] = useState(isWide && !isShort);
  const forecast = remote.data;

  const content = useMemo(() => {
    if (!forecast) return null;
    const input = { place, routine, forecast, date, now };
    const table = buildHourTable(input, selectedHour);
    const selectedRow = table.rows.find((row) => row.isSelected);
    return { input, table, selectedRow, summaries: listDailySummaries(input, now) };
  }, [place, routine, forecast, date, now, selectedHour]);

  function scrollToTable() {
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return {
    remote,
    content,
    date,
    today,
    scrollRef,
    sheetName,
    isTableExpanded,
    openSheet: (name: SheetName) => setSheetName(name),
    closeSheet: () => setSheetName(null),
    toggleTable: () => {
      if (isTableExpanded) scrollToTable();
      setIsTableExpanded(!isTableExpanded);
    },
    showDate: (nextDate: LocalDate) => {
      playSelectionHaptic();
      selectDate(place, nextDate);
      scrollToTable();
    },
    showHour: (hour: ForecastHour) => {
      playSelectionHaptic();
      // The date stays, or an hour of the table's second day would restart the table.
      selectHour(place, hour.time, date);
      setSheetName('hour');
    },
  };
}
