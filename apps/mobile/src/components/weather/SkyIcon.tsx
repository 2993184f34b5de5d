import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';

import type { SkyCondition } from '../../domain/comfort/skyCondition';
import { Icon } from '../ui/Icon';

const DAY_ICONS: Record<SkyCondition, LucideIcon> = {
  clear: Sun,
  partlyCloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
};
const NIGHT_ICONS = { ...DAY_ICONS, clear: Moon, partlyCloudy: CloudMoon };

interface SkyIconProps {
  sky: SkyCondition | null;
  isSunUp: boolean;
  size?: number;
}

export function SkyIcon({ sky, isSunUp, size }: SkyIconProps) {
  const icons = isSunUp ? DAY_ICONS : NIGHT_ICONS;
  const showsSun = isSunUp && (sky === 'clear' || sky === 'partlyCloudy');
  return (
    <Icon icon={sky ? icons[sky] : Minus} color={showsSun ? 'sun' : 'textSecondary'} size={size} />
  );
}

/** The translation key of a sky condition: a clear sky is "Sunny" only by day. */
export function getSkyKey(sky: SkyCondition, isSunUp: boolean) {
  return `weather.sky.${sky === 'clear' && isSunUp ? 'sunny' : sky}` as const;
}
