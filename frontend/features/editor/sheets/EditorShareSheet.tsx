import type { ReactElement } from 'react';

import ShareSheet from '@/features/sharing/ShareSheet';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';

export default function EditorShareSheet(): ReactElement {
  const { closeSheet } = useEditorActions();
  const courseId = useEditorStore((state) => state.course.id);
  return <ShareSheet courseId={courseId} onClose={closeSheet} />;
}
