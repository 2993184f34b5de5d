import { Group, LinearGradient, Oval, Path, vec } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { SceneState } from '../../../../components/scene/sceneState';
import { applyOpacity } from '../../../../theme/colors';
import { illustrationColors as colors } from '../../../../theme/sceneColors';
import { getOscillation, useLoopProgress } from '../../hooks/useIllustrationMotion';
import { ExampleTimeline } from './ExampleTimeline';
import { FloatingPane } from './FloatingPane';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { StrokePath } from './StrokePath';

const SCENE: SceneState = { phase: 'dusk', weather: 'clear', sunProgress: 0.96, tideLevel: 0.7 };
const BEAM_COLORS = [applyOpacity(colors.moon, 0.95), applyOpacity(colors.moon, 0)];

function Lighthouse({ loop }: { loop: DerivedValue<number> }) {
  // Seen from the side, a turning beam shortens and then points the other way.
  const beamTransform = useDerivedValue(() => [
    { translateY: -77 },
    { scaleX: getOscillation(loop.get(), 1) },
  ]);
  return (
    <Group transform={[{ translateX: -118 }, { translateY: 26 }]}>
      <Path path="M0 -3 L190 -20 V20 L0 3 Z" transform={beamTransform}>
        <LinearGradient start={vec(0, 0)} end={vec(190, 0)} colors={BEAM_COLORS} />
      </Path>
      <Path path="M-15 0 L-9 -68 H9 L15 0 Z" color={colors.canvas} />
      <Path
        path="M-13.6 -16 L-12.4 -30 H12.4 L13.6 -16 Z M-11.2 -43 L-10 -57 H10 L11.2 -43 Z M-11 -84 L0 -95 L11 -84 Z"
        color={colors.coral}
      />
      <Path path="M-7 -84 H7 V-70 H-7 Z" color={colors.sun} />
      <StrokePath path="M-12 -69 H12" strokeWidth={3.5} color={colors.teal} />
      <Path
        path="M-44 12 Q-36 -6 -18 -5 Q0 -11 20 -4 Q36 -4 46 12 Q0 18 -44 12 Z"
        color={colors.rock}
      />
    </Group>
  );
}

function DeckChair() {
  return (
    <Group transform={[{ translateX: 70 }, { translateY: 122 }]}>
      <Oval x={-46} y={-4} width={100} height={9} color={colors.groundShadow} />
      <StrokePath
        path="M-34 -66 L34 0 M-32 0 L42 -26 M-24 -56 L-32 0"
        strokeWidth={3.5}
        color={colors.wood}
      />
      <Path path="M-36 -68 H-16 Q2 -28 46 -31 L40 -22 Q-14 -6 -36 -68 Z" color={colors.coral} />
      <StrokePath path="M-26 -66 Q-6 -18 41 -26" strokeWidth={4} color={colors.canvas} />
    </Group>
  );
}

export function TimelineIllustration({ layout, isActive }: IllustrationProps) {
  const loop = useLoopProgress(isActive);
  const drawing = (
    <>
      <Lighthouse loop={loop} />
      <DeckChair />
    </>
  );
  return (
    <IllustrationFrame layout={layout} scene={SCENE} drawing={drawing}>
      <FloatingPane isActive={isActive}>
        <ExampleTimeline isActive={isActive} />
      </FloatingPane>
    </IllustrationFrame>
  );
}
