import type { LucideIcon } from 'lucide-react-native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../components/ui/FieldError';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import type { LocalDate } from '../../../domain/time/calendar';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAdapters } from '../../../services/ServicesProvider';
import { spacing } from '../../../theme/tokens';

interface DateFieldProps {
  icon: LucideIcon;
  title: string;
  value: LocalDate;
  error?: string;
  onChange: (date: LocalDate) => void;
}

/** A row that shows a date and opens the platform's date picker. */
export function DateField({ icon, error, ...pickerProps }: DateFieldProps) {
  const { DatePicker } = useAdapters();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={!!error && styles.invalidField}>
      <ListRow
        icon={icon}
        tone={error ? 'error' : 'positive'}
        title={pickerProps.title}
        value={formatDate(pickerProps.value, 'shortWithYear')}
        trailing={<Icon icon={ChevronsUpDown} color="textSecondary" size={18} />}
        onPress={() => setIsOpen(true)}
      />
      <FieldError message={error} />
      <DatePicker {...pickerProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  invalidField: { paddingBottom: spacing.md },
});
