import { useRef, type ReactElement } from 'react';
import type { LayoutRectangle, ScrollView } from 'react-native';

import { useLayout } from '@/components/useLayout';
import type { ObstacleKind } from '@/domain/course/types';

import { useEditorStore } from '../store/useEditorStore';
import { useEditorLayout } from '../useEditorLayout';
import PaletteItem from './PaletteItem';
import { listPaletteKinds } from './paletteKinds';
import ToolScrollView from './ToolScrollView';

/** The obstacle kinds. It opens scrolled to the selected one. */
export default function Palette(): ReactElement {
  const { width: windowWidth } = useLayout();
  const { hasBottomToolbar } = useEditorLayout();
  const courseType = useEditorStore((state) => state.course.type);
  const paletteKind = useEditorStore((state) => state.paletteKind);
  const scrollViewRef = useRef<ScrollView>(null);

  function revealIfSelected(kind: ObstacleKind, { x, y, width, height }: LayoutRectangle): void {
    if (kind !== paletteKind) return;
    const offset = hasBottomToolbar
      ? { x: Math.max(0, x + (width - windowWidth) / 2) }
      : { y: Math.max(0, y - height) };
    scrollViewRef.current?.scrollTo({ ...offset, animated: false });
  }

  return (
    <ToolScrollView ref={scrollViewRef}>
      {listPaletteKinds(courseType).map((kind) => (
        <PaletteItem
          key={kind}
          kind={kind}
          onLayout={(event) => revealIfSelected(kind, event.nativeEvent.layout)}
        />
      ))}
    </ToolScrollView>
  );
}
