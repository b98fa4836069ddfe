import type { Language } from '@/locales/languages';

import type { Services } from './services';

/** A browser tab is active while it owns storage. Only the active tab runs the app. */
export type TabState =
  | { status: 'starting' }
  | { status: 'active'; services: Services }
  | { status: 'inactive'; language: Language; isActivating: boolean; activateTab: () => void };
