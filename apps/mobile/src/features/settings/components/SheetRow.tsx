import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';

import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';

interface SheetRowProps {
  icon: LucideIcon;
  title: string;
  value: string;
  children: ReactNode;
}

/** A row that shows a setting's value and opens its choices in a sheet. */
export function SheetRow({ children, ...rowProps }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={rowProps.title} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}
