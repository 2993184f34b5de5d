import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { size, spacing } from '../../../theme/tokens';

/** The illustrations are drawn for this area, below the top buttons, and scaled to fit. */
const DESIGN_SIZE = { width: 390, height: 425, groundHeight: 162 };
const MAX_SCALE = 1.7;
/** Room for text of the usual length, which keeps the horizon level from panel to panel. */
const MIN_TEXT_HEIGHT = 172;
const DOTS_HEIGHT = 30;
const MIN_ILLUSTRATION_SHARE = 0.36;

export interface IllustrationLayout {
  width: number;
  height: number;
  scale: number;
  horizonY: number;
  fadeHeight: number;
}

/**
 * The illustration is beside the text in landscape. In portrait it is above it, and shrinks to make
 * room for `textHeight`; text that still does not fit scrolls.
 */
export function useWelcomeLayout(textHeight = 0) {
  const { width, height, insets, getSidePadding } = useScreenLayout();
  const isLandscape = width > height;
  const topBarBottom = insets.top + spacing.md + size.touchTarget;
  const bottomPadding = insets.bottom + spacing.lg;
  const controlsHeight = DOTS_HEIGHT + size.button + bottomPadding;
  const portraitHeight = Math.max(
    height * MIN_ILLUSTRATION_SHARE,
    height - controlsHeight - Math.max(MIN_TEXT_HEIGHT, textHeight),
  );

  const canvas = isLandscape ? { width: width / 2, height } : { width, height: portraitHeight };
  const freeHeight = canvas.height - (isLandscape ? insets.top : topBarBottom);
  const scale = Math.min(
    canvas.width / DESIGN_SIZE.width,
    freeHeight / DESIGN_SIZE.height,
    MAX_SCALE,
  );
  const illustration: IllustrationLayout = {
    ...canvas,
    scale,
    horizonY: canvas.height - DESIGN_SIZE.groundHeight * scale,
    fadeHeight: isLandscape ? 0 : 38 * scale,
  };

  const sidePadding = getSidePadding(size.singleColumnMax) + spacing.sm;
  return {
    isLandscape,
    illustration,
    topBarBottom,
    bottomPadding,
    controlsHeight,
    /** The edges of the column that holds the text and the buttons. */
    column: isLandscape
      ? { left: canvas.width + spacing.xxxl, right: insets.right + spacing.xxl }
      : { left: sidePadding, right: sidePadding },
  };
}
