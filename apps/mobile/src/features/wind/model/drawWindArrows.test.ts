import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { buildWindGrid } from '../../../../test/buildWindGrid';
import { createWindField } from '../../../domain/wind/windField';
import { windColors } from '../../../theme/windColors';
import { drawWindArrows } from './drawWindArrows';

const SIZE = 60;
const MIDDLE = SIZE / 2;

/** Draws one arrow in the middle of a surface, and returns the opaque pixels. */
function drawArrow(wind: { windKmh?: number | null; windDirDeg?: number }) {
  const canvas = Skia.Surface.Make(SIZE, SIZE)!.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  drawWindArrows(canvas, {
    anchors: [{ x: MIDDLE, y: MIDDLE, position: { lat: 38.7, lon: -9.3 } }],
    field: createWindField(buildWindGrid({ overrideWind: () => wind })),
    hourIndex: 0,
    outlineColor: '#FFFFFF',
    top: 0,
    bottom: SIZE,
  });
  const bytes = canvas.readPixels(0, 0, {
    width: SIZE,
    height: SIZE,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  })!;
  return Array.from({ length: SIZE * SIZE }, (_, index) => ({
    x: (index % SIZE) - MIDDLE,
    y: Math.floor(index / SIZE) - MIDDLE,
    color: `#${Buffer.from(bytes.slice(index * 4, index * 4 + 4))
      .toString('hex')
      .toUpperCase()}`,
  })).filter(({ color }) => color.endsWith('FF'));
}

it.each([
  ['north', 0, { x: 0, y: 10 }],
  ['west', 270, { x: 10, y: 0 }],
])('points a wind from the %s to the opposite side', (_, windDirDeg, tip) => {
  const points = drawArrow({ windDirDeg }).map(({ x, y }) => ({ x, y }));
  expect(points).toContainEqual(tip);
  // The tail has a notch.
  expect(points).not.toContainEqual({ x: -tip.x || 0, y: -tip.y || 0 });
});

it('draws a stronger wind larger', () => {
  expect(drawArrow({ windKmh: 40 }).length).toBeGreaterThan(2 * drawArrow({ windKmh: 5 }).length);
});

it.each([
  [0, windColors[0]],
  [45, windColors[6]],
])('colours %d km/h as %s', (windKmh, expectedColor) => {
  expect(drawArrow({ windKmh }).map(({ color }) => color)).toContain(`${expectedColor}FF`);
});

it('draws nothing where the wind is missing', () => {
  expect(drawArrow({ windKmh: null })).toEqual([]);
});
