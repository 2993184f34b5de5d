import { Group, Oval, Path, Rect } from '@shopify/react-native-skia';
import { interpolate, useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { illustrationColors as colors } from '../../../../theme/sceneColors';
import { StrokePath } from './StrokePath';

const BULB_HEIGHT = 72;
const SAND_HEIGHT = 50;
const GLASS_PATH =
  'M-42 -72 H42 C42 -30 6 -20 6 0 S42 30 42 72 H-42 C-42 30 -6 20 -6 0 S-42 -30 -42 -72 Z';
/** The share of the loop in which the sand runs; in the rest, the glass turns over. */
const FLOW_SHARE = 0.86;

/** An hourglass whose neck is at the origin. */
export function TurningHourglass({ loop }: { loop: DerivedValue<number> }) {
  const flow = useDerivedValue(() => interpolate(loop.get(), [0, FLOW_SHARE], [0, 1], 'clamp'));
  const turn = useDerivedValue(() => {
    const progress = interpolate(loop.get(), [FLOW_SHARE, 1], [0, 1], 'clamp');
    return (1 - Math.cos(Math.PI * progress)) / 2;
  });
  const transform = useDerivedValue(() => [
    { translateY: -22 * Math.sin(Math.PI * turn.get()) },
    { rotate: Math.PI * turn.get() },
  ]);
  const upperHeight = useDerivedValue(() => SAND_HEIGHT * (1 - flow.get()));
  const upperY = useDerivedValue(() => -upperHeight.get());
  const lowerHeight = useDerivedValue(() => SAND_HEIGHT * flow.get());
  // The sand slides to the neck during the turn, which is where the next loop starts with it.
  const lowerY = useDerivedValue(() => (BULB_HEIGHT - lowerHeight.get()) * (1 - turn.get()));
  const streamOpacity = useDerivedValue(() => (flow.get() < 1 ? 1 : 0));

  return (
    <>
      <Oval x={-62} y={BULB_HEIGHT + 6} width={132} height={12} color={colors.groundShadow} />
      <Group transform={transform}>
        <Path path={GLASS_PATH} color={colors.glass} />
        <Group clip={GLASS_PATH} color={colors.goldenSand}>
          <Rect x={-42} y={upperY} width={84} height={upperHeight} />
          <Rect x={-1.5} y={0} width={3} height={BULB_HEIGHT} opacity={streamOpacity} />
          <Rect x={-42} y={lowerY} width={84} height={lowerHeight} />
        </Group>
        <StrokePath path={GLASS_PATH} strokeWidth={3.5} color={colors.canvas} />
        <StrokePath path="M-48 -77 H48 M-48 77 H48" strokeWidth={12} color={colors.teal} />
      </Group>
    </>
  );
}
