import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import { findObstacle } from '@/domain/course/findObstacles';
import { isNumberable } from '@/domain/obstacles/obstacleSpecs';

import { getActiveEntries } from '../store/selection';
import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import PassageFields from './PassageFields';
import PoseFields from './PoseFields';
import ShapeFields from './ShapeFields';

type Props = { obstacleId: string };

export default function ObstacleFields({ obstacleId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { numberObstacle } = useEditorActions();
  const course = useEditorStore((state) => state.course);
  const obstacle = findObstacle(course, obstacleId);
  if (!obstacle) return null;

  const entries = getActiveEntries({ course });
  return (
    <>
      <PoseFields obstacle={obstacle} />
      <ShapeFields obstacle={obstacle} />
      {entries
        .filter((entry) => entry.obstacleId === obstacleId)
        .map((entry) => (
          <PassageFields key={entry.number} entry={entry} />
        ))}
      {isNumberable(obstacle.kind) && (
        <Button
          isCompact
          variant="secondary"
          icon="keypad-outline"
          label={t('editor.inspector.addNumber', { number: entries.length + 1 })}
          onPress={() => numberObstacle(obstacleId)}
        />
      )}
    </>
  );
}
