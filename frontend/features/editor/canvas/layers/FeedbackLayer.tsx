import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SceneOptions } from '@/components/course-map/scene/types';
import { projectPoint } from '@/domain/camera/projection';

import { useEditorStore } from '../../store/useEditorStore';
import type { FeedbackStore } from '../createCanvasController';
import { getSelectionHandles } from '../selectionHandles';
import HandleSymbol from './HandleSymbol';
import ReadoutBadge from './ReadoutBadge';
import TraceLine from './TraceLine';

type Props = { feedbackStore: FeedbackStore; options: SceneOptions; viewWidth: number };

/** The selection's handles or, during a drag, its trace, active handle and readout. */
export default function FeedbackLayer({ feedbackStore, options, viewWidth }: Props): ReactElement {
  const { projection, texts } = options;
  const feedback = useStore(feedbackStore);
  const course = useEditorStore((state) => state.course);
  const selectedIds = useEditorStore((state) => state.selectedIds);
  const mode = useEditorStore((state) => state.mode);

  if (!feedback) {
    return (
      <>
        {getSelectionHandles({ course, selectedIds, mode }, projection).map(({ type, point }) => (
          <HandleSymbol key={type} type={type} {...projectPoint(projection, point)} />
        ))}
      </>
    );
  }

  const { trace, handle, readout, pointer } = feedback;
  return (
    <>
      {trace && <TraceLine trace={trace} projection={projection} />}
      {handle && <HandleSymbol type={handle.type} {...projectPoint(projection, handle.point)} />}
      {readout && (
        <ReadoutBadge
          readout={readout}
          pointer={projectPoint(projection, pointer)}
          viewWidth={viewWidth}
          texts={texts}
        />
      )}
    </>
  );
}
