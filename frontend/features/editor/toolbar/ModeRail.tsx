import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/IconButton';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';

import { useEditorActions } from '../store/useEditorStore';
import { useEditorLayout } from '../useEditorLayout';
import ModeTabs from './ModeTabs';

export default function ModeRail(): ReactElement {
  const { t } = useTranslation();
  const { desktopInput } = useServices();
  const { hasSidePanel } = useEditorLayout();
  const { openSheet } = useEditorActions();
  return (
    <View style={styles.rail}>
      <ModeTabs isVertical />
      {desktopInput && hasSidePanel && (
        <IconButton
          icon="help"
          label={t('editor.shortcuts.title')}
          onPress={() => openSheet('shortcuts')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
