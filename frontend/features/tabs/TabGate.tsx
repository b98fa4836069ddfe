import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';

import { createI18n } from '@/locales/createI18n';
import type { LoadedTranslations } from '@/locales/translations';
import type { Services } from '@/platform/services';
import type { TabState } from '@/platform/tabState';

import InactiveTabPage from './InactiveTabPage';

type Props = {
  tabStore: StoreApi<TabState>;
  translations: LoadedTranslations;
  children: (services: Services) => ReactElement;
};

/** Mounts `children` only while this tab owns storage. */
export default function TabGate({ tabStore, translations, children }: Props): ReactElement | null {
  const tab = useStore(tabStore);
  if (tab.status === 'starting') return null;
  if (tab.status === 'active') return children(tab.services);
  return (
    <I18nextProvider i18n={createI18n(tab.language, translations[tab.language])}>
      <InactiveTabPage isActivating={tab.isActivating} onActivate={tab.activateTab} />
    </I18nextProvider>
  );
}
