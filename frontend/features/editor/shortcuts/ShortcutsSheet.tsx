import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Sheet from '@/components/Sheet';
import { COLORS, SPACING } from '@/constants/theme';

import { useEditorActions } from '../store/useEditorStore';
import { SHORTCUTS, type Shortcut } from './shortcuts';

export default function ShortcutsSheet(): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useEditorActions();

  function listKeyLabels({ keys, keyName, modifiers = [] }: Shortcut): string[] {
    const keyLabel = keyName ? t(`editor.shortcuts.keys.${keyName}`) : keys[0].toUpperCase();
    return [...modifiers.map((modifier) => t(`editor.shortcuts.keys.${modifier}`)), keyLabel];
  }

  return (
    <Sheet title={t('editor.shortcuts.title')} onClose={closeSheet}>
      {/* The list is focusable so that the keyboard can scroll it. */}
      <View role="list" tabIndex={0} style={styles.list}>
        {SHORTCUTS.map((shortcut, index) => (
          <View key={index} role="listitem" style={styles.row}>
            <AppText style={styles.action}>
              {t(`editor.shortcuts.actions.${shortcut.name}`)}
            </AppText>
            {listKeyLabels(shortcut).map((keyLabel) => (
              <AppText key={keyLabel} variant="label" isCentered style={styles.key}>
                {keyLabel}
              </AppText>
            ))}
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('editor.shortcuts.commandNote')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('editor.shortcuts.mouseNote')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  action: { flex: 1 },
  key: {
    minWidth: 28,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    backgroundColor: COLORS.card,
    borderColor: COLORS.borderStrong,
    borderRadius: 7,
    borderWidth: 1,
    borderBottomWidth: 3,
  },
});
