import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactNode } from 'react';

import { SceneCard } from '../../../components/scene/SceneCard';
import { FAIR_SCENE } from '../../../components/scene/sceneState';
import { Chip } from '../../../components/ui/Chip';
import { useTheme } from '../../../theme/ThemeProvider';

/** The illustrated card of the trip screens, with `label` in its sky. */
export function TripSceneCard({ label, children }: { label: string; children: ReactNode }) {
  const { isNight } = useTheme();
  return (
    <SceneCard
      scene={{ ...FAIR_SCENE, phase: isNight ? 'night' : 'day' }}
      badge={<Chip icon={Luggage} label={label} />}
    >
      {children}
    </SceneCard>
  );
}
