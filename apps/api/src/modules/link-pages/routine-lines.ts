import {
  CloudRain,
  Compass,
  DoorOpen,
  Hourglass,
  House,
  Sun,
  Thermometer,
  Tornado,
  Waves,
  WavesArrowUp,
  Wind,
} from 'lucide-static';
import type { RoutineSnapshot } from '../records/routine.schema.js';
import type { LinkPageTexts } from './texts/en.js';

export interface RoutineLine {
  /** Trusted SVG markup. */
  icon: string;
  label: string;
  value: string;
}

/**
 * Lists the values that `routine` sets, formatted for `locale`. `travelMin` is omitted because the
 * recipient sets their own.
 */
export function listRoutineLines(
  routine: Partial<RoutineSnapshot>,
  texts: LinkPageTexts,
  locale: string,
): RoutineLine[] {
  const labels = texts.routine;

  function createFormat(unit?: string) {
    return new Intl.NumberFormat(locale, {
      style: unit ? 'unit' : 'decimal',
      unit,
      maximumFractionDigits: 1,
    });
  }

  function formatMaximum(maximum: number | null | undefined, unit?: string) {
    return typeof maximum === 'number' ? labels.upTo(createFormat(unit).format(maximum)) : null;
  }

  function formatRange(minimum: number | undefined, maximum: number | undefined, unit: string) {
    const format = createFormat(unit);
    if (minimum === undefined) return formatMaximum(maximum, unit);
    if (maximum === undefined) return labels.atLeast(format.format(minimum));
    return minimum === maximum ? format.format(minimum) : format.formatRange(minimum, maximum);
  }

  function formatDuration(totalMinutes: number) {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return [
      hours > 0 && createFormat('hour').format(hours),
      minutes > 0 && createFormat('minute').format(minutes),
    ]
      .filter(Boolean)
      .join(' ');
  }

  const lines = [
    {
      icon: WavesArrowUp,
      label: labels.tide,
      value: routine.tidePref && texts.tides[routine.tidePref],
    },
    {
      icon: Thermometer,
      label: labels.temperature,
      value: formatRange(routine.tempMinC, routine.tempMaxC, 'celsius'),
    },
    {
      icon: Wind,
      label: labels.wind,
      value: formatRange(routine.windMinKmh, routine.windMaxKmh, 'kilometer-per-hour'),
    },
    { icon: CloudRain, label: labels.rain, value: formatMaximum(routine.maxRainPct, 'percent') },
    { icon: Hourglass, label: labels.stay, value: formatDuration(routine.stayMin ?? 0) },
    { icon: DoorOpen, label: labels.earliestLeaveTime, value: routine.earliestLeaveTime },
    { icon: House, label: labels.latestHomeTime, value: routine.latestHomeTime },
    { icon: Sun, label: labels.uvIndex, value: formatMaximum(routine.maxUvIndex) },
    {
      icon: Tornado,
      label: labels.gusts,
      value: formatMaximum(routine.maxGustKmh, 'kilometer-per-hour'),
    },
    { icon: Waves, label: labels.waves, value: formatMaximum(routine.maxWaveM, 'meter') },
    {
      icon: Compass,
      label: labels.windDirections,
      value: routine.windDirections?.map((direction) => texts.directions[direction]).join(', '),
    },
  ];
  return lines.filter((line): line is RoutineLine => Boolean(line.value));
}
