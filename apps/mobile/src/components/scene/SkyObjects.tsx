import { Circle, Group, Path, RadialGradient, RoundedRect, vec } from '@shopify/react-native-skia';

import { applyOpacity } from '../../theme/colors';
import { illustrationColors } from '../../theme/sceneColors';

interface DiscProps {
  x: number;
  y: number;
  radius: number;
}

function Glow({ x, y, radius, color, opacity }: DiscProps & { color: string; opacity: number }) {
  return (
    <Circle cx={x} cy={y} r={radius}>
      <RadialGradient
        c={vec(x, y)}
        r={radius}
        colors={[applyOpacity(color, opacity), applyOpacity(color, 0)]}
      />
    </Circle>
  );
}

export function Sun({ x, y, radius, glowOpacity = 0.7 }: DiscProps & { glowOpacity?: number }) {
  return (
    <>
      <Glow
        x={x}
        y={y}
        radius={radius * 3.4}
        color={illustrationColors.sunGlow}
        opacity={glowOpacity}
      />
      <Circle cx={x} cy={y} r={radius} color={illustrationColors.sun} />
    </>
  );
}

export function Moon({ x, y, radius }: DiscProps) {
  return (
    <>
      <Glow x={x} y={y} radius={radius * 3} color={illustrationColors.moon} opacity={0.14} />
      <Path
        path="M0 -10 A10 10 0 1 0 10 1 A7.6 7.6 0 0 1 0 -10 Z"
        color={illustrationColors.moon}
        transform={[{ translateX: x }, { translateY: y }, { scale: radius / 10 }]}
      />
    </>
  );
}

const STAR_COUNT = 36;

export function Stars({ width, height }: { width: number; height: number }) {
  // Multiples of two irrational numbers scatter evenly and identically on every render.
  return Array.from({ length: STAR_COUNT }, (_, index) => (
    <Circle
      key={index}
      cx={((index * index * Math.SQRT2) % 1) * width}
      cy={((index * Math.E) % 1) * height}
      r={index % 4 === 0 ? 1.2 : 0.8}
      color={illustrationColors.star}
      opacity={index % 3 === 0 ? 0.65 : 0.35}
    />
  ));
}

interface CloudProps {
  x: number;
  y: number;
  scale: number;
  color: string;
  rainColor?: string;
  hasLightning?: boolean;
}

const RAIN_PATH = 'M-20 16 l-3 8 M-7 20 l-3 8 M6 16 l-3 8 M19 20 l-3 8 M-16 31 l-2 6 M9 31 l-2 6';

export function Cloud({ x, y, scale, color, rainColor, hasLightning }: CloudProps) {
  return (
    <Group transform={[{ translateX: x }, { translateY: y }, { scale }]}>
      {!!rainColor && (
        <Path path={RAIN_PATH} style="stroke" strokeWidth={2} strokeCap="round" color={rainColor} />
      )}
      {hasLightning && (
        <Path
          path="M2 8 l-9 16 h7 l-4 14 13 -19 h-7 l6 -11 Z"
          color={illustrationColors.lightning}
        />
      )}
      <Group color={color}>
        <RoundedRect x={-34} y={-6} width={68} height={18} r={9} />
        <Circle cx={-10} cy={-6} r={15} />
        <Circle cx={11} cy={-3} r={11} />
      </Group>
    </Group>
  );
}
