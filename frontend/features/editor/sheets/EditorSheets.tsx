import type { ComponentType, ReactElement } from 'react';

import NestingSheet from '../nesting/NestingSheet';
import UnderlayPickerSheet from '../nesting/UnderlayPickerSheet';
import ShortcutsSheet from '../shortcuts/ShortcutsSheet';
import type { EditorSheetName } from '../store/editorState';
import { useEditorStore } from '../store/useEditorStore';
import CourseTimeSheet from './CourseTimeSheet';
import EditorChecksSheet from './EditorChecksSheet';
import EditorShareSheet from './EditorShareSheet';
import InspectorSheet from './InspectorSheet';
import MenuSheet from './MenuSheet';
import MirrorSheet from './MirrorSheet';
import ObstacleListSheet from './ObstacleListSheet';
import SequenceSheet from './SequenceSheet';
import SetSheet from './SetSheet';

const SHEETS: Record<EditorSheetName, ComponentType> = {
  menu: MenuSheet,
  set: SetSheet,
  inspector: InspectorSheet,
  obstacles: ObstacleListSheet,
  sequence: SequenceSheet,
  courseTime: CourseTimeSheet,
  checks: EditorChecksSheet,
  mirror: MirrorSheet,
  nesting: NestingSheet,
  underlayPicker: UnderlayPickerSheet,
  share: EditorShareSheet,
  shortcuts: ShortcutsSheet,
};

export default function EditorSheets(): ReactElement | null {
  const openSheetName = useEditorStore((state) => state.openSheetName);
  if (!openSheetName) return null;
  const OpenSheet = SHEETS[openSheetName];
  return <OpenSheet />;
}
