import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Minus from 'lucide-react-native/icons/minus';

import type { PlanStatus } from '../../domain/plan/types';
import type { Tone } from '../../theme/colors';

/** Each status has its own shape, so that colour never carries it alone. */
export const planStatusStyles: Record<PlanStatus, { icon: LucideIcon; tone: Tone }> = {
  ok: { icon: CircleCheck, tone: 'positive' },
  partial: { icon: CircleDashed, tone: 'warning' },
  none: { icon: Minus, tone: 'neutral' },
  noData: { icon: CircleQuestionMark, tone: 'neutral' },
};
