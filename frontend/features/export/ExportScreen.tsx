import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MeasuringProvider from '@/components/measuring/MeasuringProvider';
import Screen from '@/components/Screen';
import ScreenHeader from '@/components/ScreenHeader';
import { useLayout } from '@/components/useLayout';
import type { ScreenProps } from '@/config/routes';
import { SIZES, SPACING } from '@/constants/theme';
import { resolveSetNo } from '@/domain/numbering/numberSets';
import CourseNotFound from '@/features/courses/CourseNotFound';
import { useCourse } from '@/features/courses/store/hooks';
import { usePauseThumbnails } from '@/features/sync/hooks';

import ExportActions from './ExportActions';
import { createExportOptions, type ExportOptions } from './exportOptions';
import ExportOptionsPanel from './ExportOptionsPanel';
import ExportPreview from './ExportPreview';
import { estimatePrintoutAspectRatio } from './printout/printoutLayout';

/** In portrait, the preview gets this share of the height, or all that the controls leave. */
const PREVIEW_HEIGHT_RATIO = 0.42;
const CONTROLS_HEIGHT = 540;

export default function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const { width, height, isLandscape } = useLayout();
  const course = useCourse(route.params.courseId);
  const [changedOptions, setChangedOptions] = useState<Partial<ExportOptions>>({});
  usePauseThumbnails();
  if (!course) return <CourseNotFound />;

  const options = { ...createExportOptions(course, route.params.hiddenPaths), ...changedOptions };
  options.setNo = resolveSetNo(course, options.setNo);
  const previewHeight = Math.min(
    (width - 2 * SPACING.md) / estimatePrintoutAspectRatio(course, 'course'),
    Math.max(height * PREVIEW_HEIGHT_RATIO, height - CONTROLS_HEIGHT),
  );

  return (
    <Screen>
      <ScreenHeader title={t('export.title')} subtitle={course.title} />
      <MeasuringProvider course={course}>
        <View style={[styles.body, isLandscape && styles.row]}>
          <ExportPreview
            course={course}
            options={options}
            style={isLandscape ? styles.sidePreview : { height: previewHeight }}
          />
          <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
            <ExportOptionsPanel
              course={course}
              options={options}
              onChange={(changes) => setChangedOptions({ ...changedOptions, ...changes })}
            />
            <ExportActions course={course} options={options} />
          </View>
        </View>
      </MeasuringProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.md },
  row: { flexDirection: 'row' },
  sidePreview: { flex: 1, marginBottom: SPACING.md },
  sidePanel: { width: 360, maxWidth: '50%' },
  bottomPanel: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.formMaxWidth },
});
