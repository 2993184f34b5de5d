import type { LucideIcon } from 'lucide-react-native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';

import { useAdapters } from '../services/ServicesProvider';
import type { Choice } from './ui/ChoiceList';
import { Icon } from './ui/Icon';
import { ListRow } from './ui/ListRow';

interface PickerFieldProps<Value extends string> {
  icon: LucideIcon;
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current choice and opens the platform's picker. */
export function PickerField<Value extends string>({
  icon,
  ...pickerProps
}: PickerFieldProps<Value>) {
  const { OptionPicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const { title, choices, value } = pickerProps;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={choices.find((choice) => choice.value === value)?.label}
        trailing={<Icon icon={ChevronsUpDown} color="textSecondary" size={18} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionPicker {...pickerProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
