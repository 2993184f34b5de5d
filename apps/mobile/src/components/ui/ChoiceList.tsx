import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

interface ChoiceListProps<Value extends string> {
  title?: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single-choice list with a tick on the current value. */
export function ChoiceList<Value extends string>({
  title,
  choices,
  value,
  onChange,
}: ChoiceListProps<Value>) {
  return (
    <View role="radiogroup">
      <ListGroup title={title}>
        {choices.map((choice) => (
          <ListRow
            key={choice.value}
            role="radio"
            aria-checked={choice.value === value}
            icon={choice.icon}
            title={choice.label}
            subtitle={choice.description}
            trailing={choice.value === value ? <Icon icon={Check} color="primary" /> : null}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
