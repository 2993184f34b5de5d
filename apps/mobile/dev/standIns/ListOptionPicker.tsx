import { ChoiceList } from '../../src/components/ui/ChoiceList';
import { Sheet } from '../../src/components/ui/Sheet';
import type { OptionPickerProps } from '../../src/platform/adapters';

export function ListOptionPicker<Value extends string>(props: OptionPickerProps<Value>) {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <ChoiceList
        choices={props.choices}
        value={props.value}
        onChange={(value) => {
          props.onChange(value);
          props.onClose();
        }}
      />
    </Sheet>
  );
}
