import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import ZoomableCourseMap from '@/components/course-map/ZoomableCourseMap';
import CourseFacts from '@/components/course/CourseFacts';
import MapPanelScreen from '@/components/MapPanelScreen';
import MeasuringProvider from '@/components/measuring/MeasuringProvider';
import Notice from '@/components/Notice';
import { SPACING } from '@/constants/theme';
import { ALL_PATHS_VISIBLE } from '@/domain/course/pathKinds';
import { listSetNumbers, resolveSetNo } from '@/domain/numbering/numberSets';

import EquipmentSummary from './EquipmentSummary';
import type { SharedCourse } from './loadSharedCourse';
import NumberSetTabs from './NumberSetTabs';
import PathSwitches from './PathSwitches';
import SaveCopyButton from './SaveCopyButton';
import SharedCourseHeader from './SharedCourseHeader';
import StaleCourseNotice from './StaleCourseNotice';

/** A phone's header truncates a longer title, so the details repeat it in full. */
const MAX_HEADER_TITLE_LENGTH = 20;

type Props = { token: string; share: SharedCourse; onOpenBuildView: (setNo: number) => void };

export default function SharedCourseOverview({
  token,
  share,
  onOpenBuildView,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, course, isStale } = share;
  const [selectedSetNo, setSelectedSetNo] = useState(course.activeSet);
  const [visiblePaths, setVisiblePaths] = useState(ALL_PATHS_VISIBLE);
  const setNumbers = listSetNumbers(course);
  const setNo = resolveSetNo(course, selectedSetNo);

  return (
    <MapPanelScreen
      maxMapHeightRatio={0.48}
      ringSize={course}
      header={<SharedCourseHeader share={share} />}
      map={<ZoomableCourseMap course={course} setNo={setNo} visiblePaths={visiblePaths} />}
      tabs={
        setNumbers.length > 1 && (
          <NumberSetTabs setNumbers={setNumbers} value={setNo} onChange={setSelectedSetNo} />
        )
      }
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {isStale && <StaleCourseNotice />}
        {kind === 'crew' && (
          <Notice icon="eye-off-outline" message={t('sharing.page.layoutOnly')} />
        )}
        <Card>
          {course.title.length > MAX_HEADER_TITLE_LENGTH && (
            <AppText variant="heading" style={styles.fullTitle}>
              {course.title}
            </AppText>
          )}
          <CourseFacts course={course} setNo={setNo} />
        </Card>
        <PathSwitches
          course={course}
          setNo={setNo}
          value={visiblePaths}
          onChange={setVisiblePaths}
        />
        <MeasuringProvider course={course}>
          <EquipmentSummary obstacles={course.obstacles} />
        </MeasuringProvider>
      </ScrollView>
      <View style={styles.footer}>
        <Button
          icon="hammer-outline"
          label={t('courses.actions.build')}
          onPress={() => onOpenBuildView(setNo)}
        />
        <SaveCopyButton token={token} course={{ ...course, activeSet: setNo }} />
      </View>
    </MapPanelScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  fullTitle: { marginBottom: SPACING.sm, marginHorizontal: SPACING.xs },
  footer: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
});
