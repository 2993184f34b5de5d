import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Compass from 'lucide-react-native/icons/compass';
import Glasses from 'lucide-react-native/icons/glasses';
import House from 'lucide-react-native/icons/house';
import Moon from 'lucide-react-native/icons/moon';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Tornado from 'lucide-react-native/icons/tornado';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';

import { FACTOR_BY_REASON, type Factor, type FailureReason } from '../../domain/plan/factors';

export const factorIcons: Record<Factor, LucideIcon> = {
  daylight: Sun,
  temperature: Thermometer,
  wind: Wind,
  rain: CloudRain,
  tide: Waves,
  uv: Glasses,
  gust: Tornado,
  wave: Sailboat,
  windDirection: Compass,
  earliestLeave: AlarmClock,
  latestHome: House,
};

export function getReasonIcon(reason: FailureReason): LucideIcon {
  if (reason === 'thunderstorm') return CloudLightning;
  const factor = FACTOR_BY_REASON[reason];
  return factor === 'daylight' ? Moon : factorIcons[factor];
}
