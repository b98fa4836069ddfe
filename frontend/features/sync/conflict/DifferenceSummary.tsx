import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Section from '@/components/Section';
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
    <Section title={t('sync.conflict.differences.title')}>
      <View style={styles.badges}>
        {labels.map((label) => (
          <Badge key={label} label={label} tone="selection" />
        ))}
      </View>
      {movedCount > 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {t('sync.conflict.differences.moved', { count: movedCount })}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  caption: { marginHorizontal: SPACING.xs },
});
