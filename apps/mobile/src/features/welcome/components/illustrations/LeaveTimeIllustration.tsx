import { Group, Path } from '@shopify/react-native-skia';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { Parasol } from '../../../../components/scene/Parasol';
import { FAIR_SCENE } from '../../../../components/scene/sceneState';
import { IconCircle } from '../../../../components/ui/IconCircle';
import { useFormatter } from '../../../../i18n/useFormatter';
import { illustrationColors as colors } from '../../../../theme/sceneColors';
import { useLoopProgress } from '../../hooks/useIllustrationMotion';
import { EXAMPLE_OUTING } from '../../model/panels';
import { FloatingPane } from './FloatingPane';
import { IllustrationFrame, type IllustrationProps } from './IllustrationFrame';
import { Oscillator } from './Oscillator';
import { PaneMessage } from './PaneMessage';
import { StrokePath } from './StrokePath';

const GULL_PATH = 'M-12 0 Q-6 -7 0 1 Q6 -7 12 0';

function Sailboat() {
  return (
    <>
      <Path path="M1 -8 V-52 Q20 -32 24 -8 Z" color={colors.canvas} />
      <Path path="M-3 -8 V-42 Q-12 -26 -20 -8 Z" color={colors.coral} />
      <Path path="M-23 -5 H26 Q22 5 13 5 H-13 Q-20 5 -23 -5 Z" color={colors.teal} />
    </>
  );
}

function Towel() {
  return (
    <Group transform={[{ translateX: -44 }, { translateY: 100 }]}>
      <Path path="M0 0 H92 L76 20 H-16 Z" color={colors.teal} />
      <Path path="M10 0 h7 l-16 20 h-7 Z M75 0 h7 l-16 20 h-7 Z" color={colors.canvas} />
    </Group>
  );
}

export function LeaveTimeIllustration({ layout, isActive }: IllustrationProps) {
  const { t, formatLocalTime, formatTemperature } = useFormatter();
  const loop = useLoopProgress(isActive);
  const drawing = (
    <>
      <Oscillator loop={loop} x={-112} y={-88} frequency={1} amplitude={{ x: 14, y: -5 }}>
        <StrokePath path={GULL_PATH} color={colors.rock} />
      </Oscillator>
      <Oscillator loop={loop} x={-72} y={-70} frequency={2} amplitude={{ y: 4, angle: 0.12 }}>
        <StrokePath path={GULL_PATH} color={colors.rock} transform={[{ scale: 0.7 }]} />
      </Oscillator>
      <Oscillator loop={loop} x={22} y={16} frequency={2} amplitude={{ y: 2, angle: 0.07 }}>
        <Sailboat />
      </Oscillator>
      <Towel />
      <Parasol x={-104} y={112} scale={2.1} />
    </>
  );
  return (
    <IllustrationFrame layout={layout} scene={{ ...FAIR_SCENE, tideLevel: 0.2 }} drawing={drawing}>
      <FloatingPane isActive={isActive}>
        <PaneMessage
          leading={<IconCircle icon={Hourglass} size={48} />}
          titleVariant="heading"
          title={t('welcome.leaveTime.cardTitle', {
            time: formatLocalTime(EXAMPLE_OUTING.leaveTime),
          })}
          message={t('welcome.leaveTime.cardMessage', {
            temperature: formatTemperature(EXAMPLE_OUTING.tempC),
          })}
        />
      </FloatingPane>
    </IllustrationFrame>
  );
}
