import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ServerCourse } from '@/api/types';
import Notice from '@/components/Notice';
import { useLayout } from '@/components/useLayout';
import { SPACING } from '@/constants/theme';
import type { Course } from '@/domain/course/types';

import DifferenceSummary from './DifferenceSummary';
import { findDesignDifferences } from './findDesignDifferences';
import { usePropertyDifferences } from './usePropertyDifferences';
import VersionCard from './VersionCard';

function getConflictKind(
  mine: Course,
  server: Course,
): 'deletedHere' | 'deletedOnServer' | 'bothEdited' {
  if (mine.deletedAt) return 'deletedHere';
  return server.deletedAt ? 'deletedOnServer' : 'bothEdited';
}

type Props = { mine: Course; server: ServerCourse };

export default function ConflictComparison({ mine, server }: Props): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isTablet } = useLayout();
  const isSideBySide = isLandscape || isTablet;
  const properties = usePropertyDifferences(mine, server);
  const design = findDesignDifferences(mine, server);
  // Both maps show the same set: the first that differs, if any does.
  const [setNo = mine.activeSet] = [...design.setsWithOtherNumbers, ...design.setsWithOtherPaths];
  const cardProps = { properties, setNo, style: isSideBySide && styles.column };

  return (
    // The content has no control, so the scroll view itself takes keyboard focus.
    <ScrollView tabIndex={0} style={styles.scrollView} contentContainerStyle={styles.content}>
      <Notice message={t(`sync.conflict.explanations.${getConflictKind(mine, server)}`)} />
      <DifferenceSummary design={design} properties={properties} />
      <View style={[styles.versions, isSideBySide && styles.sideBySide]}>
        <VersionCard
          version="mine"
          course={mine}
          editedAt={mine.editedAt ?? null}
          obstacles={design.obstacles.mine}
          {...cardProps}
        />
        <VersionCard
          version="server"
          course={server}
          editedAt={server.editedAt ?? server.updatedAt}
          obstacles={design.obstacles.server}
          {...cardProps}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  versions: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
});
