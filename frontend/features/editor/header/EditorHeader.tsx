import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import { useGoBack } from '@/components/useGoBack';
import { COLORS, SIZES, SPACING } from '@/constants/theme';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import { useEditorLayout } from '../useEditorLayout';
import { useOpenExport } from '../useOpenExport';
import CourseStatusBar from './CourseStatusBar';
import EditorTitle from './EditorTitle';

export default function EditorHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openExport = useOpenExport();
  const goBack = useGoBack();
  const { isLandscape, hasSidePanel } = useEditorLayout();
  const { undo, redo, openSheet } = useEditorActions();
  const courseId = useEditorStore((state) => state.course.id);
  const canUndo = useEditorStore((state) => state.undoStack.length > 0);
  const canRedo = useEditorStore((state) => state.redoStack.length > 0);

  return (
    <View
      style={[
        styles.header,
        hasSidePanel && styles.spacious,
        (hasSidePanel || isLandscape) && styles.bordered,
      ]}
    >
      <View style={styles.row}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
        <EditorTitle />
        {isLandscape && <CourseStatusBar style={styles.inlineStatusBar} />}
        <IconButton
          icon="arrow-undo"
          label={t('editor.header.undo')}
          isDisabled={!canUndo}
          onPress={undo}
        />
        <IconButton
          icon="arrow-redo"
          label={t('editor.header.redo')}
          isDisabled={!canRedo}
          onPress={redo}
        />
        {hasSidePanel && (
          <IconButton
            icon="hammer-outline"
            label={t('courses.actions.build')}
            onPress={() => navigation.navigate('Build', { courseId })}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('editor.header.menu')}
          onPress={() => openSheet('menu')}
        />
        {hasSidePanel && (
          <Button
            isCompact
            icon="share-outline"
            label={t('editor.header.export')}
            onPress={openExport}
          />
        )}
      </View>
      {!isLandscape && <CourseStatusBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.sm },
  spacious: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
  bordered: { borderBottomColor: COLORS.border, borderBottomWidth: SIZES.borderWidth },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 6 },
  inlineStatusBar: { flexGrow: 1.2, flexShrink: 1, flexBasis: 220, minWidth: 290 },
});
