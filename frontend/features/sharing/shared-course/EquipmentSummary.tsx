import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import ObstacleIcon from '@/components/course-map/ObstacleIcon';
import { useMeasuring } from '@/components/measuring/useMeasuring';
import Section from '@/components/Section';
import { SPACING } from '@/constants/theme';
import { countEquipment } from '@/domain/build/checklist';
import type { Obstacle } from '@/domain/course/types';

type Props = { obstacles: Obstacle[] };

export default function EquipmentSummary({ obstacles }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatEquipment } = useMeasuring();
  if (obstacles.length === 0) return null;

  return (
    <Card>
      <Section title={t('build.equipment.title')}>
        <View role="list">
          {countEquipment(obstacles).map(({ obstacle, count }) => (
            <View key={obstacle.id} accessible role="listitem" style={styles.row}>
              <ObstacleIcon kind={obstacle.kind} size={32} />
              <AppText style={styles.name}>{formatEquipment(obstacle)}</AppText>
              <AppText variant="strong">{count}</AppText>
            </View>
          ))}
        </View>
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  name: { flex: 1 },
});
