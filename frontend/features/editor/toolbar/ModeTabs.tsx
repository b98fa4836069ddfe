import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/components/Icon';
import ToolButton from '@/components/ToolButton';
import { SPACING } from '@/constants/theme';

import type { EditorMode } from '../store/editorState';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';

const MODES: { mode: EditorMode; icon: IconName }[] = [
  { mode: 'select', icon: 'move' },
  { mode: 'place', icon: 'add-circle-outline' },
  { mode: 'number', icon: 'keypad-outline' },
  { mode: 'paths', icon: 'analytics-outline' },
];

type Props = { isVertical?: boolean; style?: StyleProp<ViewStyle> };

export default function ModeTabs({ isVertical = false, style }: Props): ReactElement {
  const { t } = useTranslation();
  const { setMode } = useEditorActions();
  const activeMode = useEditorStore((state) => state.mode);
  return (
    <View
      role="tablist"
      aria-label={t('editor.modes.label')}
      style={[isVertical ? styles.rail : styles.bar, style]}
    >
      {MODES.map(({ mode, icon }) => (
        <ToolButton
          key={mode}
          role="tab"
          icon={icon}
          label={t(`editor.modes.${mode}`)}
          isSelected={mode === activeMode}
          onPress={() => setMode(mode)}
          style={isVertical ? styles.railTab : styles.barTab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  barTab: { flex: 1 },
  rail: { gap: SPACING.xs },
  railTab: { minWidth: 68, minHeight: 56 },
});
