import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import ListRow from './ListRow';
import Sheet from './Sheet';

export type SheetAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type Props = { title: string; actions: SheetAction[]; onClose: () => void };

/** A menu. Choosing an action calls `onClose`, then the action's `onPress`. */
export default function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
