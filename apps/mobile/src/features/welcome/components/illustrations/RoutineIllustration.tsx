import { Group, Oval, Path } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';

import type { SceneState } from '../../../../components/scene/sceneState';
import { illustrationColors as colors } from '../../../../theme/sceneColors';
import { useLoopProgress } from '../../hooks/useIllustrationMotion';
import { ExampleLimits } from './ExampleLimits';
import { FloatingPane } from './FloatingPane';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { Oscillator } from './Oscillator';
import { StrokePath } from './StrokePath';

const SCENE: SceneState = { phase: 'day', weather: 'clear', sunProgress: 0.04, tideLevel: 0 };

function Kite() {
  return (
    <>
      <Path path="M0 -42 L30 -10 L0 44 L-30 -10 Z" color={colors.coral} />
      <Path path="M0 -42 L30 -10 H0 Z" color={colors.canvas} />
      <Path path="M0 44 L-30 -10 H0 Z" color={colors.sun} />
    </>
  );
}

function KiteTail() {
  return (
    <>
      <StrokePath path="M0 0 C-6 22 26 24 22 46 S34 70 44 74" color={colors.coral} />
      <Path path="M2 24 l14 -3 -7 -7 2 17 Z M15 54 l16 -1 -6 -7 -3 15 Z" color={colors.teal} />
    </>
  );
}

function Sandcastle() {
  return (
    <Group transform={[{ translateX: -92 }, { translateY: 118 }]}>
      <Oval x={-54} y={-5} width={116} height={11} color={colors.groundShadow} />
      <StrokePath path="M0 -58 V-86" color={colors.wood} />
      <Path path="M1 -87 L22 -80 L1 -73 Z" color={colors.coral} />
      <Path path="M-18 0 L-15 -64 h7 v6 h4 v-6 h8 v6 h4 v-6 h7 L18 0 Z" color={colors.goldenSand} />
      <Path
        path="M-48 0 L-44 -42 h6 v5 h4 v-5 h6 v5 h4 v-5 h6 V-26 H18 V-42 h6 v5 h4 v-5 h6 v5 h4 v-5 h6 L48 0 Z"
        color={colors.packedSand}
      />
      <Path path="M-7 0 V-10 A7 7 0 0 1 7 -10 V0 Z" color={colors.wood} />
    </Group>
  );
}

function Starfish() {
  return (
    <StrokePath
      path="M0 0 V-10 M0 0 L11 -3 M0 0 L7 8 M0 0 L-7 8 M0 0 L-11 -3"
      strokeWidth={5.5}
      color={colors.coral}
      transform={[{ translateX: 128 }, { translateY: 108 }, { rotate: 0.3 }]}
    />
  );
}

export function RoutineIllustration({ layout, isActive }: IllustrationProps) {
  const loop = useLoopProgress(isActive);
  const drawing = (
    <>
      <Sandcastle />
      <Starfish />
      <Oscillator loop={loop} x={30} y={108} frequency={1} amplitude={{ angle: 0.035 }}>
        <StrokePath path="M0 0 Q78 -110 92 -270" strokeWidth={1.2} color={colors.rock} />
        <Oscillator loop={loop} x={92} y={-274} frequency={2} amplitude={{ angle: 0.16 }}>
          <Oscillator loop={loop} x={0} y={43} frequency={4} amplitude={{ angle: 0.2 }}>
            <KiteTail />
          </Oscillator>
          <Kite />
        </Oscillator>
      </Oscillator>
      <StrokePath path="M31 104 L27 120" strokeWidth={4} color={colors.wood} />
    </>
  );
  // The tide goes out as the panel arrives.
  const scene = isActive ? SCENE : { ...SCENE, tideLevel: 1 };
  return (
    <IllustrationFrame layout={layout} scene={scene} drawing={drawing}>
      <FloatingPane isActive={isActive} style={styles.pane}>
        <ExampleLimits isActive={isActive} />
      </FloatingPane>
    </IllustrationFrame>
  );
}

const styles = StyleSheet.create({
  pane: { alignSelf: 'flex-start' },
});
