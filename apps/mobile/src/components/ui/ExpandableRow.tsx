import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface ExpandableRowProps {
  icon: LucideIcon;
  title: string;
  value?: string;
  isInitiallyExpanded?: boolean;
  /** Expands the row, so that the error inside it is never hidden. */
  hasError?: boolean;
  children: ReactNode;
}

/** A row that shows its content in place, beneath itself. */
export function ExpandableRow({
  isInitiallyExpanded = false,
  hasError = false,
  children,
  ...rowProps
}: ExpandableRowProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <View>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        trailing={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </View>
  );
}
