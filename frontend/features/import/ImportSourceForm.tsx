import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import FormScrollView from '@/components/FormScrollView';
import ColliePortrait from '@/components/illustrations/ColliePortrait';
import Notice from '@/components/Notice';
import TextField from '@/components/TextField';
import { useLayout } from '@/components/useLayout';
import { useToast } from '@/components/useToast';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { ImportRefusedError } from '@/domain/import/ImportRefusedError';
import type { CourseImport } from '@/domain/import/types';

import CourseFileIllustration from './CourseFileIllustration';
import ImportSourceCard from './ImportSourceCard';
import type { ImportInput } from './readCourseImport';
import { useImportMessages } from './useImportMessages';

type Props = {
  text: string;
  reading: UseMutationResult<CourseImport, Error, ImportInput>;
  onChangeText: (text: string) => void;
};

export default function ImportSourceForm({ text, reading, onChangeText }: Props): ReactElement {
  const { t } = useTranslation();
  const { files, clipboard } = useServices();
  const { isTablet, isLandscapePhone } = useLayout();
  const { describeRefusal } = useImportMessages();
  const showToast = useToast();
  const hasColumns = isTablet || isLandscapePhone;
  const isTextInput = typeof reading.variables === 'string';

  function describeError(error: Error): string {
    return error instanceof ImportRefusedError
      ? describeRefusal(error.refusal)
      : t('errors.unknown');
  }

  async function submitPickedFile(): Promise<void> {
    try {
      const file = await files.pickFile();
      if (file) reading.mutate(file);
    } catch {
      showToast(t('import.refusals.unreadableFile'), { isError: true });
    }
  }

  async function submitClipboardText(): Promise<void> {
    try {
      const clipboardText = await clipboard.readText();
      onChangeText(clipboardText);
      reading.mutate(clipboardText);
    } catch {
      showToast(t('import.text.pasteFailed'), { isError: true });
    }
  }

  return (
    <FormScrollView>
      {!isLandscapePhone && (
        <View style={isTablet ? styles.tabletIntroduction : styles.introduction}>
          <ColliePortrait size={isTablet ? 140 : 64} />
          <AppText color="textSecondary" isCentered={isTablet} style={styles.introductionText}>
            {t('import.introduction')}
          </AppText>
        </View>
      )}
      <View style={[styles.cards, hasColumns && styles.columns]}>
        <ImportSourceCard
          icon="document-text-outline"
          title={t('import.file.title')}
          description={t('import.file.description')}
          style={hasColumns && styles.column}
        >
          {hasColumns && <CourseFileIllustration />}
          {reading.isError && !isTextInput && (
            <Notice tone="danger" message={describeError(reading.error)} />
          )}
          <Button
            icon="folder-open-outline"
            label={t('import.file.choose')}
            isLoading={reading.isPending && !isTextInput}
            onPress={submitPickedFile}
          />
        </ImportSourceCard>
        <ImportSourceCard
          icon="chatbubble-ellipses-outline"
          title={t('import.text.title')}
          description={t('import.text.description')}
          style={hasColumns && styles.column}
        >
          <TextField
            label={t('import.text.label')}
            isLabelVisible={false}
            placeholder={t('import.text.placeholder')}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            value={text}
            error={reading.isError && isTextInput ? describeError(reading.error) : undefined}
            onChangeText={onChangeText}
          />
          {text === '' ? (
            <Button
              icon="clipboard-outline"
              label={t('import.text.paste')}
              variant="secondary"
              onPress={submitClipboardText}
            />
          ) : (
            <View style={styles.buttons}>
              <Button
                label={t('import.text.clear')}
                variant="secondary"
                onPress={() => onChangeText('')}
                style={styles.button}
              />
              <Button
                label={t('import.text.preview')}
                isLoading={reading.isPending && isTextInput}
                onPress={() => reading.mutate(text)}
                style={styles.button}
              />
            </View>
          )}
        </ImportSourceCard>
      </View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tabletIntroduction: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
  introductionText: { flexShrink: 1, maxWidth: 520 },
  cards: { width: '100%', maxWidth: 880, alignSelf: 'center', gap: SPACING.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
