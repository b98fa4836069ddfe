import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import FieldLabel from '@/components/FieldLabel';
import ToolButton from '@/components/ToolButton';
import { COLORS, RADII } from '@/constants/theme';

import { getAccessibleName } from '../toolbar/getAccessibleName';
import type { Tool } from '../toolbar/tool';

type Props = { tools: Tool[]; label?: string };

export default function ToolRow({ tools, label }: Props): ReactElement {
  return (
    <View>
      {label ? <FieldLabel>{label}</FieldLabel> : null}
      <View style={styles.track}>
        {tools.map(({ id, ...tool }) => (
          <ToolButton
            key={id}
            {...tool}
            accessibilityLabel={getAccessibleName(tool)}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    backgroundColor: COLORS.surfaceMuted,
    borderRadius: RADII.control,
  },
  button: { flexGrow: 1 },
});
