import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import ObstacleIcon from '@/components/course-map/ObstacleIcon';
import { useMeasuring } from '@/components/measuring/useMeasuring';
import Sheet from '@/components/Sheet';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { countEquipment } from '@/domain/build/checklist';
import { isHeavyObstacle } from '@/domain/build/equipment';
import type { Obstacle } from '@/domain/course/types';

type Props = { obstacles: Obstacle[]; onClose: () => void };

export default function EquipmentSheet({ obstacles, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatEquipment } = useMeasuring();

  const total = (
    <View accessible style={styles.total}>
      <AppText variant="title" color="textStrong">
        {t('build.equipment.total')}
      </AppText>
      <AppText variant="display" color="textStrong">
        {obstacles.length}
      </AppText>
    </View>
  );

  return (
    <Sheet title={t('build.equipment.title')} onClose={onClose} footer={total}>
      <View role="list">
        {countEquipment(obstacles).map(({ obstacle, count }) => (
          <View key={obstacle.id} accessible role="listitem" style={styles.row}>
            <ObstacleIcon kind={obstacle.kind} size={36} />
            <View style={styles.name}>
              <AppText variant="heading" color="textStrong">
                {formatEquipment(obstacle)}
              </AppText>
              {isHeavyObstacle(obstacle) && <Badge label={t('build.equipment.heavy')} />}
            </View>
            <AppText variant="display" color="textStrong">
              {count}
            </AppText>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
    borderBottomColor: COLORS.border,
    borderBottomWidth: SIZES.borderWidth,
  },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  total: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
