import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import NumberField from '@/components/NumberField';
import { SPACING } from '@/constants/theme';
import type { Obstacle } from '@/domain/course/types';
import { reshapeObstacle } from '@/domain/editing/reshapeObstacle';
import { setObstacleCenter } from '@/domain/editing/transformObstacles';
import { convertFromMetres, convertToFieldValue, convertToMetres } from '@/domain/units/conversion';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';

type Props = { obstacle: Obstacle };

export default function PoseFields({ obstacle }: Props): ReactElement {
  const { t } = useTranslation();
  const { applyEdit, subscribeToEditStart } = useEditorActions();
  const { units, width, length } = useEditorStore((state) => state.course);
  const axes = [
    { axis: 'x', ringSide: width },
    { axis: 'y', ringSide: length },
  ] as const;

  return (
    <View style={styles.row}>
      {axes.map(({ axis, ringSide }) => (
        <NumberField
          key={axis}
          label={t('editor.inspector.coordinate', { axis, units })}
          value={convertFromMetres(obstacle[axis], units)}
          unit={units}
          range={{ min: 0, max: convertToFieldValue(ringSide, units) }}
          onCommit={(value) =>
            applyEdit((course) =>
              setObstacleCenter(course, obstacle.id, { [axis]: convertToMetres(value, units) }),
            )
          }
          subscribeToCommitRequests={subscribeToEditStart}
          style={styles.field}
        />
      ))}
      <NumberField
        label={t('editor.inspector.rotation')}
        value={obstacle.rotation}
        unit="°"
        onCommit={(rotation) =>
          applyEdit((course) => reshapeObstacle(course, obstacle.id, { rotation }))
        }
        subscribeToCommitRequests={subscribeToEditStart}
        style={styles.rotationField}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
  rotationField: { flex: 1.15 },
});
