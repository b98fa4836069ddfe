import type { ComponentType, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';

import { useAppFonts } from '@/components/useAppFonts';
import { createI18n } from '@/locales/createI18n';
import type { Services } from '@/platform/services';
import type { TabState } from '@/platform/tabState';

import InactiveTabPage from './InactiveTabPage';

type Props = { tabStore: StoreApi<TabState>; App: ComponentType<{ services: Services }> };

/** The root of the web site. It mounts `App` only while this tab owns storage. */
export default function TabGate({ tabStore, App }: Props): ReactElement | null {
  const tab = useStore(tabStore);
  const areFontsReady = useAppFonts();
  if (tab.status === 'starting' || !areFontsReady) return null;
  if (tab.status === 'active') return <App services={tab.services} />;
  return (
    <I18nextProvider i18n={createI18n(tab.language)}>
      <InactiveTabPage isActivating={tab.isActivating} onActivate={tab.activateTab} />
    </I18nextProvider>
  );
}
