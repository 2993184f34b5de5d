import { Group, Oval, Path } from '@shopify/react-native-skia';

import { illustrationColors } from '../../theme/sceneColors';

/** A beach parasol about 52 units high, whose pole stands at `x`, `y`. */
export function Parasol({ x, y, scale }: { x: number; y: number; scale: number }) {
  return (
    <Group transform={[{ translateX: x }, { translateY: y }, { scale }]}>
      <Oval x={-16} y={-2} width={46} height={6} color={illustrationColors.groundShadow} />
      <Group transform={[{ rotate: -0.16 }]}>
        <Path
          path="M0 0 V-52"
          style="stroke"
          strokeWidth={2.2}
          strokeCap="round"
          color={illustrationColors.wood}
        />
        <Path
          path="M-31 -33 Q-22 -51 0 -51 Q22 -51 31 -33 Q21 -37 11 -33 H-11 Q-21 -37 -31 -33 Z"
          color={illustrationColors.coral}
        />
        <Path
          path="M-11.5 -32.6 Q-9 -47 0 -51 Q9 -47 11.5 -32.6 Q0 -36.5 -11.5 -32.6 Z"
          color={illustrationColors.canvas}
        />
      </Group>
    </Group>
  );
}
