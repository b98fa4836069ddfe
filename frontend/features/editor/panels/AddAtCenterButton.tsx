import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';

/** Places the palette's obstacle without a tap on the canvas, for keyboard and screen reader users. */
export default function AddAtCenterButton(): ReactElement {
  const { t } = useTranslation();
  const { placeObstacle } = useEditorActions();
  const paletteKind = useEditorStore((state) => state.paletteKind);
  const { width, length } = useEditorStore((state) => state.course);
  return (
    <Button
      isCompact
      variant="secondary"
      icon="add"
      label={t('editor.palette.addAtCenter', { name: t(`common.obstacles.${paletteKind}`) })}
      onPress={() => placeObstacle({ x: width / 2, y: length / 2 })}
    />
  );
}
