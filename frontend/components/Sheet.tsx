import type { ReactElement } from 'react';

import Dialog from './Dialog';
import type { ModalContentProps } from './ModalContent';
import { useLayout } from './useLayout';

/** A bottom sheet on a phone and a centred dialog on a tablet. A resize keeps its content mounted. */
export default function Sheet(props: ModalContentProps): ReactElement {
  const { isTablet } = useLayout();
  return <Dialog {...props} placement={isTablet ? 'center' : 'bottom'} />;
}
