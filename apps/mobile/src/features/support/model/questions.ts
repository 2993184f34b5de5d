import Bell from 'lucide-react-native/icons/bell';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';

import { factorIcons } from '../../../components/weather/factorIcons';

export const QUESTIONS = {
  planning: [
    { id: 'leaveTime', icon: Hourglass },
    { id: 'noWindow', icon: CalendarX },
    { id: 'tides', icon: factorIcons.tide },
    { id: 'confidence', icon: Gauge },
  ],
  app: [
    { id: 'reminders', icon: Bell },
    { id: 'offline', icon: CloudOff },
    { id: 'account', icon: UserRound },
    { id: 'signIn', icon: KeyRound },
  ],
} as const;
