import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import MeasuredView from '@/components/course-map/camera/MeasuredView';
import IconButton from '@/components/IconButton';
import { COLORS, RADII, SHADOWS, SPACING } from '@/constants/theme';
import type { ViewSize } from '@/domain/camera/projection';
import type { Course } from '@/domain/course/types';

import type { ExportOptions } from './exportOptions';
import CoursePrintout from './printout/CoursePrintout';
import { getPrintoutLayout } from './printout/printoutLayout';
import { usePrintoutAspectRatio } from './usePrintoutAspectRatio';

const MARGIN = SPACING.md;

/** Below this scale the printout's small text cannot be read, so the preview offers to enlarge it. */
const MIN_READABLE_SCALE = 0.8;

type Props = { course: Course; options: ExportOptions; style: StyleProp<ViewStyle> };

export default function ExportPreview({ course, options, style }: Props): ReactElement {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const fullWidth = getPrintoutLayout(course).width;
  const { aspectRatio, measurePrintout } = usePrintoutAspectRatio(course, options);

  function renderPrintout({ width, height }: ViewSize): ReactElement {
    const fittedWidth = Math.floor(
      Math.min(width - 2 * MARGIN, (height - 2 * MARGIN) * aspectRatio),
    );
    const canEnlarge = fittedWidth < fullWidth * MIN_READABLE_SCALE;
    return (
      <>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <ScrollView
            horizontal
            tabIndex={isEnlarged ? 0 : -1}
            contentContainerStyle={[styles.content, styles.centered]}
          >
            <View testID="export-paper" onLayout={measurePrintout} style={styles.paper}>
              <CoursePrintout
                course={course}
                options={options}
                width={canEnlarge && isEnlarged ? fullWidth : fittedWidth}
              />
            </View>
          </ScrollView>
        </ScrollView>
        {canEnlarge && (
          <IconButton
            icon={isEnlarged ? 'contract-outline' : 'expand-outline'}
            label={isEnlarged ? t('export.preview.fit') : t('export.preview.enlarge')}
            onPress={() => setIsEnlarged(!isEnlarged)}
            style={styles.zoomButton}
          />
        )}
      </>
    );
  }

  return (
    <View role="region" aria-label={t('export.preview.label')} style={[styles.container, style]}>
      <MeasuredView testID="export-preview">{renderPrintout}</MeasuredView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: COLORS.surfaceMuted, borderRadius: RADII.card },
  content: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center', padding: MARGIN },
  paper: { boxShadow: SHADOWS.floating },
  zoomButton: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
});
