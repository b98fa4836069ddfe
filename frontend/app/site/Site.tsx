import { useEffect, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useAppFonts } from '@/components/useAppFonts';
import TabGate from '@/features/tabs/TabGate';
import type { TabState } from '@/platform/tabState';

import App from '../App';
import type { ChunkState } from './createChunkStore';

type Props = { tabStore: StoreApi<TabState>; chunkStore: StoreApi<ChunkState> };

/** The root of the web site. */
export default function Site({ tabStore, chunkStore }: Props): ReactElement | null {
  const { canRender, screens, translations, loadRemainingChunks } = useStore(chunkStore);
  const isReady = useAppFonts() && canRender;

  // Any earlier, the chunks would take bandwidth from the fonts, which the first screen needs.
  useEffect(() => {
    if (isReady) loadRemainingChunks();
  }, [isReady, loadRemainingChunks]);

  if (!isReady) return null;
  return (
    <TabGate tabStore={tabStore} translations={translations}>
      {(services) => <App services={services} screens={screens} translations={translations} />}
    </TabGate>
  );
}
