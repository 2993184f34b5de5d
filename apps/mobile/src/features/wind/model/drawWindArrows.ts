import { PaintStyle, Skia, StrokeJoin, type SkCanvas } from '@shopify/react-native-skia';

import type { ArrowAnchor } from '../../../domain/wind/arrowLattice';
import { sampleWind, type WindField } from '../../../domain/wind/windField';
import { getWindColor } from './windScale';

const MIN_ARROW_LENGTH = 13;
const MAX_ARROW_LENGTH = 32;
const ARROW_LENGTH_PER_KMH = 0.4;
const OUTLINE_WIDTH = 3;
const FADE_DISTANCE = 16;

/** One unit long, and pointing south: the way that a wind from 0° blows. */
const ARROW_PATH = Skia.Path.Polygon(
  [
    { x: 0, y: 0.55 },
    { x: 0.34, y: -0.45 },
    { x: 0, y: -0.22 },
    { x: -0.34, y: -0.45 },
  ],
  true,
);

interface ArrowFrame {
  anchors: ArrowAnchor[];
  field: WindField;
  hourIndex: number;
  outlineColor: string;
  /** Arrows fade out towards these screen edges, to keep the header and the map's logo clear. */
  top: number;
  bottom: number;
}

/** Draws an arrow, coloured and sized by speed, at each anchor that has wind data. */
export function drawWindArrows(canvas: SkCanvas, frame: ArrowFrame) {
  'worklet';
  const fill = Skia.Paint();
  const outline = Skia.Paint();
  outline.setStyle(PaintStyle.Stroke);
  outline.setStrokeJoin(StrokeJoin.Round);
  outline.setColor(Skia.Color(frame.outlineColor));

  for (const { x, y, position } of frame.anchors) {
    const opacity = Math.min(1, Math.min(y - frame.top, frame.bottom - y) / FADE_DISTANCE);
    const wind = opacity > 0 && sampleWind(frame.field, position, frame.hourIndex);
    if (!wind) continue;
    const length = Math.min(
      MIN_ARROW_LENGTH + wind.windKmh * ARROW_LENGTH_PER_KMH,
      MAX_ARROW_LENGTH,
    );
    fill.setColor(Skia.Color(getWindColor(wind.windKmh)));
    fill.setAlphaf(opacity);
    outline.setAlphaf(opacity);
    outline.setStrokeWidth(OUTLINE_WIDTH / length);
    canvas.save();
    canvas.translate(x, y);
    canvas.rotate(wind.windDirDeg, 0, 0);
    canvas.scale(length, length);
    canvas.drawPath(ARROW_PATH, outline);
    canvas.drawPath(ARROW_PATH, fill);
    canvas.restore();
  }
}
