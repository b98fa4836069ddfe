import type { ReactElement } from 'react';

import { useEditorStore } from '../store/useEditorStore';
import NumberTools from './NumberTools';
import Palette from './Palette';
import PathTools from './PathTools';
import SelectTools from './SelectTools';

const TOOLS_BY_MODE = {
  select: SelectTools,
  place: Palette,
  number: NumberTools,
  paths: PathTools,
};

/** The current mode's tools on a phone. */
export default function CompactToolbar(): ReactElement {
  const mode = useEditorStore((state) => state.mode);
  const Tools = TOOLS_BY_MODE[mode];
  return <Tools />;
}
