import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import { SPACING } from '@/constants/theme';

import type { DesignDifferences } from './findDesignDifferences';
import type { PropertyDifference } from './usePropertyDifferences';

type Props = { design: DesignDifferences; properties: PropertyDifference[] };

export default function DifferenceSummary({ design, properties }: Props): ReactElement | null {
  const { t } = useTranslation();
  const movedCount = design.obstacles.mine.moved.length;
  const labels = [
    design.hasObstacleDifferences && t('sync.conflict.differences.obstacles'),
    ...design.setsWithOtherNumbers.map((setNo) =>
      t('sync.conflict.differences.numbers', { setNo }),
    ),
    ...design.setsWithOtherPaths.map((setNo) => t('sync.conflict.differences.paths', { setNo })),
    ...properties.map((property) => property.label),
    design.hasOtherRules && t('sync.conflict.differences.rules'),
    design.hasOtherUnderlay && t('sync.conflict.differences.underlay'),
  ].filter((label) => label !== false);
  if (labels.length === 0) return null;

  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {t('sync.conflict.differences.title')}
      </AppText>
      {labels.map((label) => (
        <Badge key={label} label={label} tone="selection" />
      ))}
      {movedCount > 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {t('sync.conflict.differences.moved', { count: movedCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: SPACING.xs,
  },
  title: { marginRight: SPACING.xs },
  caption: { flexShrink: 1 },
});
