import type { PlanStatus } from '../../domain/plan/types';
import { toneRoles, type ColorRole } from '../../theme/colors';
import { Icon } from '../ui/Icon';
import { planStatusStyles } from './planStatusStyles';

interface PlanStatusIconProps {
  status: PlanStatus;
  size?: number;
  color?: ColorRole;
}

export function PlanStatusIcon({ status, size = 16, color }: PlanStatusIconProps) {
  const { icon, tone } = planStatusStyles[status];
  return <Icon icon={icon} color={color ?? toneRoles[tone].foreground} size={size} />;
}
