import { getRainRisk, getSwimComfort, getWindComfort } from '../../../domain/comfort/badges';
import type { Formatter } from '../../../i18n/createFormatter';
import type { Tone } from '../../../theme/colors';
import type { HourTableRow } from './hourTable';
import { comfortTones, rainRiskTones } from './tones';

export const BADGE_COLUMN_KEYS = [
  'forecast.column.swim',
  'weather.measure.wind',
  'weather.measure.rain',
] as const;

export const ESTIMATE_MARK = '*';
export const MISSING_MARK = '–';

export interface HourBadge {
  text: string;
  tone: Tone;
  hasCheckMark: boolean;
  /** The value and its marks in words, for screen readers. */
  spokenText: string;
}

/** One badge for each of `BADGE_COLUMN_KEYS`. */
export function listHourBadges({ hour, isWindInRange }: HourTableRow, { t }: Formatter) {
  const swim = getSwimComfort(hour);
  const swimText = t(`forecast.comfort.${swim.level}`);
  const windComfort = getWindComfort(hour.windKmh);
  const windText = t(`forecast.comfort.${windComfort}`);
  const rainRisk = getRainRisk(hour.rainPct);
  return [
    {
      text: swim.isEstimatedFromAir ? `${swimText}${ESTIMATE_MARK}` : swimText,
      tone: comfortTones[swim.level],
      hasCheckMark: false,
      spokenText: swim.isEstimatedFromAir
        ? `${swimText}, ${t('forecast.table.fromAir')}`
        : swimText,
    },
    {
      text: windText,
      tone: comfortTones[windComfort],
      hasCheckMark: isWindInRange,
      spokenText: isWindInRange ? `${windText}, ${t('forecast.table.windInRange')}` : windText,
    },
    {
      text: rainRisk ? t(`forecast.risk.${rainRisk}`) : MISSING_MARK,
      tone: rainRisk ? rainRiskTones[rainRisk] : 'neutral',
      hasCheckMark: false,
      spokenText: t(rainRisk ? `forecast.risk.${rainRisk}` : 'common.unavailable'),
    },
  ] as const satisfies HourBadge[];
}
