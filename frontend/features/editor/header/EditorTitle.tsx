import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { useFormatters } from '@/components/useFormatters';
import { usePageTitle } from '@/components/usePageTitle';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { useSaveStatus } from '@/features/courses/store/hooks';

import { useEditorStore } from '../store/useEditorStore';

export default function EditorTitle(): ReactElement {
  const { t } = useTranslation();
  const { formatRingSize } = useFormatters();
  const courseId = useEditorStore((state) => state.course.id);
  const title = useEditorStore((state) => state.course.title);
  const width = useEditorStore((state) => state.course.width);
  const length = useEditorStore((state) => state.course.length);
  const units = useEditorStore((state) => state.course.units);
  const saveStatus = useSaveStatus(courseId);
  usePageTitle(title);

  return (
    <View style={styles.titles}>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}
      >
        {title}
      </AppText>
      <AppText
        variant="caption"
        color={saveStatus === 'failed' ? 'danger' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}
      >
        {t(`editor.header.${saveStatus}`, { ringSize: formatRingSize({ width, length }, units) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, paddingLeft: 2 },
});
