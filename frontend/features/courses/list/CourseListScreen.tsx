import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Screen from '@/components/Screen';
import type { ScreenProps } from '@/config/routes';
import { SIZES, SPACING } from '@/constants/theme';
import SyncNotices from '@/features/sync/SyncNotices';

import type { CourseRecord } from '../store/courseRecord';
import ComparePrompt from './ComparePrompt';
import CourseActions from './CourseActions';
import CourseGrid from './CourseGrid';
import CourseListHeader from './CourseListHeader';
import CourseSearchBar from './CourseSearchBar';
import EmptyLibrary from './EmptyLibrary';
import FloatingActions from './FloatingActions';
import { useCourseQuery } from './useCourseQuery';
import { useListLayout } from './useListLayout';

/** Present while the user picks two courses to compare. */
type CompareSelection = { sourceCourseId: string | null };

export default function CourseListScreen({ navigation }: ScreenProps<'CourseList'>): ReactElement {
  const query = useCourseQuery();
  const { isWide } = useListLayout();
  const [compareSelection, setCompareSelection] = useState<CompareSelection | null>(null);
  const [menuCourseId, setMenuCourseId] = useState<string | null>(null);
  const hasCourses = query.allCourses.length > 0;
  const canCompare = query.allCourses.length > 1;
  const sourceCourseId = compareSelection?.sourceCourseId ?? null;

  function pickForCompare(courseId: string): void {
    if (sourceCourseId === null) {
      setCompareSelection({ sourceCourseId: courseId });
    } else if (sourceCourseId === courseId) {
      setCompareSelection({ sourceCourseId: null });
    } else {
      setCompareSelection(null);
      navigation.navigate('Compare', { sourceCourseId, targetCourseId: courseId });
    }
  }

  function handleCoursePress({ course, syncState }: CourseRecord): void {
    // A deleted course is listed only for its conflict, and cannot be compared.
    if (compareSelection && !course.deletedAt) pickForCompare(course.id);
    else
      navigation.navigate(syncState === 'conflict' ? 'Conflict' : 'Editor', {
        courseId: course.id,
      });
  }

  return (
    <Screen maxWidth={SIZES.pageMaxWidth}>
      <CourseListHeader
        canCompare={canCompare}
        isComparing={compareSelection !== null}
        onToggleCompare={() =>
          setCompareSelection(compareSelection ? null : { sourceCourseId: null })
        }
      />
      <View style={styles.notices}>
        <SyncNotices />
      </View>
      {hasCourses ? (
        <>
          <CourseSearchBar query={query} />
          <CourseGrid
            query={query}
            isPicking={compareSelection !== null}
            pickedCourseId={sourceCourseId}
            onPressCourse={handleCoursePress}
            onOpenMenu={setMenuCourseId}
          />
        </>
      ) : (
        <EmptyLibrary />
      )}
      {compareSelection && (
        <ComparePrompt
          hasSourceCourse={sourceCourseId !== null}
          onCancel={() => setCompareSelection(null)}
        />
      )}
      {hasCourses && !compareSelection && !isWide && <FloatingActions />}
      {menuCourseId !== null && (
        <CourseActions
          courseId={menuCourseId}
          canCompare={canCompare}
          onCompare={() => setCompareSelection({ sourceCourseId: menuCourseId })}
          onClose={() => setMenuCourseId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: SPACING.lg },
});
