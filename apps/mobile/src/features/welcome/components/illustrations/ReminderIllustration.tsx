import { Circle, Group, Oval, Path } from '@shopify/react-native-skia';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { SceneState } from '../../../../components/scene/sceneState';
import { IconCircle } from '../../../../components/ui/IconCircle';
import { useFormatter } from '../../../../i18n/useFormatter';
import { illustrationColors as colors } from '../../../../theme/sceneColors';
import { getOscillation, useLoopProgress } from '../../hooks/useIllustrationMotion';
import { EXAMPLE_OUTING } from '../../model/panels';
import { FloatingPane } from './FloatingPane';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { Oscillator } from './Oscillator';
import { PaneMessage } from './PaneMessage';
import { StrokePath } from './StrokePath';
import { TurningHourglass } from './TurningHourglass';

const SCENE: SceneState = { phase: 'dawn', weather: 'clear', sunProgress: 0.88, tideLevel: 0.3 };

function BeachBag() {
  return (
    <Group transform={[{ translateX: -124 }, { translateY: 120 }]}>
      <Oval x={-32} y={-4} width={70} height={9} color={colors.groundShadow} />
      <StrokePath path="M-13 -40 C-13 -66 13 -66 13 -40" strokeWidth={3} color={colors.wood} />
      <Path path="M-30 -42 H30 L25 -4 Q24 0 20 0 H-20 Q-24 0 -25 -4 Z" color={colors.coral} />
      <Path
        path="M-28.6 -31 H28.6 L27.8 -25 H-27.8 Z M-26.8 -18 H26.8 L26 -12 H-26 Z"
        color={colors.canvas}
      />
    </Group>
  );
}

function BeachBall() {
  return (
    <>
      <Circle cx={0} cy={0} r={19} color={colors.canvas} />
      <Path path="M0 -19 A19 19 0 0 0 0 19 Q-15 0 0 -19 Z" color={colors.coral} />
      <Path path="M0 -19 A19 19 0 0 1 0 19 Q15 0 0 -19 Z" color={colors.sun} />
    </>
  );
}

export function ReminderIllustration({ layout, isActive }: IllustrationProps) {
  const { t, formatLocalTime } = useFormatter();
  const loop = useLoopProgress(isActive);
  // A fast swing inside a slow envelope rings the bell in bursts.
  const bellStyle = useAnimatedStyle(() => {
    const envelope = Math.max(0, getOscillation(loop.get(), 2)) ** 4;
    return { transform: [{ rotate: `${0.35 * envelope * getOscillation(loop.get(), 24)}rad` }] };
  });
  const drawing = (
    <>
      <BeachBag />
      <Group transform={[{ translateX: -6 }, { translateY: 34 }]}>
        <TurningHourglass loop={loop} />
      </Group>
      <Oscillator loop={loop} x={118} y={120} frequency={1} amplitude={{ x: 10 }}>
        <Oval x={-18} y={-4} width={40} height={8} color={colors.groundShadow} />
        <Oscillator loop={loop} x={0} y={-18} frequency={1} amplitude={{ angle: 0.53 }}>
          <BeachBall />
        </Oscillator>
      </Oscillator>
    </>
  );
  return (
    <IllustrationFrame layout={layout} scene={SCENE} drawing={drawing}>
      <FloatingPane isActive={isActive}>
        <PaneMessage
          leading={
            <Animated.View style={bellStyle}>
              <IconCircle icon={BellRing} tone="warning" size={48} />
            </Animated.View>
          }
          title={t('welcome.reminder.cardTitle')}
          message={t('welcome.leaveTime.cardTitle', {
            time: formatLocalTime(EXAMPLE_OUTING.leaveTime),
          })}
        />
      </FloatingPane>
    </IllustrationFrame>
  );
}
