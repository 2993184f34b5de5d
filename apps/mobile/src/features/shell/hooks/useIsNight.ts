import { useColorScheme } from 'react-native';

import { getSunState } from '../../../domain/daylight/sunState';
import { useNow } from '../../../services/device/clockStore';
import { useSettingsStore } from '../../../services/storage/settingsStore';
import { useSelectedPlace } from '../../selection/hooks/useSelection';

/** Auto follows the sun at the selected place, and the system's setting before there is one. */
export function useIsNight(): boolean {
  const theme = useSettingsStore((state) => state.theme);
  const systemScheme = useColorScheme();
  const place = useSelectedPlace();
  const now = useNow();
  if (theme !== 'auto') return theme === 'night';
  return place ? !getSunState(place, now).isSunUp : systemScheme === 'dark';
}
