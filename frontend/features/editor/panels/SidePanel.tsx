import type { ReactElement } from 'react';

import { useEditorStore } from '../store/useEditorStore';
import NumberPanel from './NumberPanel';
import PathsPanel from './PathsPanel';
import PlacePanel from './PlacePanel';
import SelectPanel from './SelectPanel';

const PANELS_BY_MODE = {
  select: SelectPanel,
  place: PlacePanel,
  number: NumberPanel,
  paths: PathsPanel,
};

/** The current mode's tools on a tablet or desktop. */
export default function SidePanel(): ReactElement {
  const mode = useEditorStore((state) => state.mode);
  const ModePanel = PANELS_BY_MODE[mode];
  return <ModePanel />;
}
