import type { ReactElement } from 'react';

import { useEditorStore } from '../store/useEditorStore';
import PaletteItem from './PaletteItem';
import { listPaletteKinds } from './paletteKinds';
import ToolScrollView from './ToolScrollView';

export default function Palette(): ReactElement {
  const courseType = useEditorStore((state) => state.course.type);
  return (
    <ToolScrollView>
      {listPaletteKinds(courseType).map((kind) => (
        <PaletteItem key={kind} kind={kind} />
      ))}
    </ToolScrollView>
  );
}
