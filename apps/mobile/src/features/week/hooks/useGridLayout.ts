import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { FORECAST_DAY_COUNT } from '../../../domain/time/dateSelection';
import { size } from '../../../theme/tokens';

export const GRID_PADDING = 6;
const NAME_COLUMN_WIDTH = 220;
const MIN_GRID_WIDTH = FORECAST_DAY_COUNT * size.touchTarget + 2 * GRID_PADDING;

export function useGridLayout() {
  const { width, isWide, getSidePadding } = useScreenLayout();
  const sidePadding = getSidePadding(isWide ? size.twoColumnMax : size.singleColumnMax);
  return {
    sidePadding,
    /** A narrow phone gives up its margins, so that each cell stays a full touch target. */
    gridMargin: Math.min(sidePadding, Math.max(0, (width - MIN_GRID_WIDTH) / 2)),
    /** Zero when names go above their cells. */
    nameColumnWidth: isWide ? NAME_COLUMN_WIDTH : 0,
  };
}
