import { Group, Path, Rect } from '@shopify/react-native-skia';
import { useDerivedValue, withTiming } from 'react-native-reanimated';

import type { ScenePalette } from '../../theme/sceneColors';
import { durationMs } from '../../theme/tokens';

interface ShoreProps {
  width: number;
  height: number;
  horizonY: number;
  scale: number;
  tideLevel: number;
  palette: ScenePalette;
}

const LOW_WATER_OFFSET = 24;
const HIGH_WATER_OFFSET = 40;

/** The area between a wave line at `y` and the straight edge at `edgeY`. */
function buildWavePath(width: number, y: number, amplitude: number, edgeY: number): string {
  const step = width / 5;
  const curves = `Q${step} ${y - amplitude} ${step * 2} ${y} T${step * 4} ${y} T${step * 6} ${y}`;
  return `M0 ${y} ${curves} V${edgeY} H0 Z`;
}

/** Headland, sea and sand. The waterline moves down the sand as `tideLevel` rises. */
export function Shore({ width, height, horizonY, scale, tideLevel, palette }: ShoreProps) {
  const waterlineY = horizonY + LOW_WATER_OFFSET * scale;
  const tideShift = (HIGH_WATER_OFFSET - LOW_WATER_OFFSET) * scale;
  const animatedShift = useDerivedValue(() =>
    withTiming(tideLevel * tideShift, { duration: durationMs.long }),
  );
  const tideTransform = useDerivedValue(() => [{ translateY: animatedShift.get() }]);
  const wetSandY = waterlineY + tideShift + 6 * scale;

  return (
    <>
      <Path
        path="M0 0 V-15 C22 -21 44 -17 66 -10 S112 -1 132 0 Z"
        color={palette.headland}
        transform={[{ translateY: horizonY + 0.5 }, { scale }]}
      />
      <Rect x={0} y={horizonY} width={width} height={height - horizonY} color={palette.sand} />
      <Path path={buildWavePath(width, wetSandY, 6 * scale, horizonY)} color={palette.wetSand} />
      <Group clip={{ x: 0, y: horizonY, width, height }}>
        <Group transform={tideTransform}>
          <Path
            path={buildWavePath(width, waterlineY + 5 * scale, 7 * scale, 0)}
            color={palette.foam}
          />
          <Path path={buildWavePath(width, waterlineY, 8 * scale, 0)} color={palette.nearSea} />
        </Group>
      </Group>
      <Path
        path={buildWavePath(width, horizonY + 14 * scale, 5 * scale, horizonY)}
        color={palette.farSea}
      />
    </>
  );
}
