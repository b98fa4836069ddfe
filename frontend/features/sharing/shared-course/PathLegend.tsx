import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import PathLegendSample from '@/components/course-map/PathLegendSample';
import { SPACING } from '@/constants/theme';
import type { Course } from '@/domain/course/types';
import { hasPath, PATH_KINDS } from '@/features/export/exportOptions';

type Props = { course: Course; setNo: number };

/** Renders nothing unless the set has several kinds of path. */
export default function PathLegend({ course, setNo }: Props): ReactElement | null {
  const { t } = useTranslation();
  const pathKinds = PATH_KINDS.filter((kind) => hasPath(course, setNo, kind));
  if (pathKinds.length < 2) return null;

  return (
    <View style={styles.legend}>
      {pathKinds.map((kind) => (
        <View key={kind} style={styles.item}>
          <PathLegendSample kind={kind} />
          <AppText variant="caption">{t(`common.pathKinds.${kind}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
