import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import ListRow from './ListRow';
import Sheet from './Sheet';
import { useLayout } from './useLayout';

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
  const { isLandscapePhone } = useLayout();
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={isLandscapePhone && styles.grid}>
        {actions.map((action) => (
          <View key={action.label} style={isLandscapePhone && styles.gridCell}>
            <ListRow
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  gridCell: { width: '50%' },
});
