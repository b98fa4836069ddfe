import type { ReactElement, ReactNode } from 'react';

import LoadingState from '@/components/LoadingState';
import { useIsLibraryLoaded } from '@/features/courses/store/hooks';

import ScreenErrorBoundary from './ScreenErrorBoundary';

type Props = { children: ReactNode };

/** Mounts a signed-in screen once the user's courses have been read from storage. */
export default function LibraryScreenLayout({ children }: Props): ReactElement {
  const isLibraryLoaded = useIsLibraryLoaded();
  return <ScreenErrorBoundary>{isLibraryLoaded ? children : <LoadingState />}</ScreenErrorBoundary>;
}
