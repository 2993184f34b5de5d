import { controlVariantRoles } from '../components/ui/controlVariants';
import { selectScenePalette, type SceneState } from '../components/scene/sceneState';
import { dayColors, nightColors, toneRoles, type ColorRole } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

type Channels = number[];

/** The sRGB channels, from 0 to 1, of `#RRGGBB` or `#RRGGBBAA` layers listed bottom first. */
function compositeLayers(layers: string[]): Channels {
  return layers.reduce<Channels>(
    (below, layer) => {
      const readChannel = (index: number) =>
        parseInt(layer.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
      const alpha = layer.length === 9 ? readChannel(3) : 1;
      return below.map((channel, index) => alpha * readChannel(index) + (1 - alpha) * channel);
    },
    [0, 0, 0],
  );
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(channels: Channels): number {
  const [red = 0, green = 0, blue = 0] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function measureContrast(textColor: string, ...backgroundLayers: string[]): number {
  const luminances = [[...backgroundLayers, textColor], backgroundLayers].map((layers) =>
    getLuminance(compositeLayers(layers)),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineRoles(texts: ColorRole[], containers: ColorRole[]): [ColorRole, ColorRole][] {
  return texts.flatMap((text) => containers.map<[ColorRole, ColorRole]>((role) => [text, role]));
}

const ROLE_PAIRS: [text: ColorRole, container: ColorRole][] = [
  ...combineRoles(['primary', 'warning', 'error'], ['background', 'card', 'bestHour']),
  ...combineRoles(
    ['text', 'textSecondary'],
    ['background', 'card', 'bestHour', 'gradientStart', 'gradientEnd'],
  ),
  ...combineRoles(['onPrimary'], ['primaryDeep']),
  ...combineRoles(['inverseText', 'inversePrimary'], ['inverseSurface']),
  ...combineRoles(['text'], ['windowHighlight']),
  ...Object.values(toneRoles).flatMap(({ foreground, container }) =>
    combineRoles([...new Set<ColorRole>([foreground, 'text', 'textSecondary'])], [container]),
  ),
  ...Object.values(controlVariantRoles).flatMap(({ foreground, background }) =>
    combineRoles([foreground], [background]),
  ),
];

const SKIES: Pick<SceneState, 'phase' | 'weather'>[] = [
  { phase: 'dawn', weather: 'clear' },
  { phase: 'day', weather: 'clear' },
  { phase: 'dusk', weather: 'clear' },
  { phase: 'night', weather: 'clear' },
  { phase: 'day', weather: 'rain' },
];

it('measures the contrast ratios that WCAG gives for black and #767676 on white', () => {
  expect(measureContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(measureContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  { theme: 'Day', colors: dayColors, isNight: false },
  { theme: 'Night', colors: nightColors, isNight: true },
])('the $theme theme', ({ colors, isNight }) => {
  // A translucent container lies on a card.
  it.each(ROLE_PAIRS)('has enough contrast for %s on %s', (text, container) => {
    const contrast = measureContrast(colors[text], colors.card, colors[container]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(SKIES)(
    'has enough contrast for text and glass buttons on a $weather $phase sky',
    (sky) => {
      const scene = { ...sky, sunProgress: 0.5, tideLevel: 0.5 };
      const { skyTop, skyBottom } = selectScenePalette(scene, isNight);
      const lowestContrast = Math.min(
        measureContrast(colors.text, skyTop),
        measureContrast(colors.text, skyBottom),
        measureContrast(colors.text, skyTop, colors.glass),
      );
      expect(lowestContrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
