import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '@/components/Badge';
import { SPACING } from '@/constants/theme';
import { CHANGE_STATUSES, type CourseComparison } from '@/domain/compare/compareCourses';

import { CHANGE_STYLES } from './changeStyles';

type Props = { counts: CourseComparison['counts'] };

export default function ChangeCountBadges({ counts }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      {CHANGE_STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <Badge
          key={status}
          label={t(`compare.counts.${status}`, { count: counts[status] })}
          tone={status === 'unchanged' ? 'neutral' : CHANGE_STYLES[status].tone}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
