import type { ReactElement } from 'react';
import { View } from 'react-native';

import ListRow from './ListRow';
import Sheet from './Sheet';

type Props<Value> = {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A list from which one value is chosen. Choosing closes it. */
export default function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
