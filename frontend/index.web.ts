import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from '@/app/App';
import TabGate from '@/features/tabs/TabGate';
import { createTabStore } from '@/platform/browser/createTabStore';

const tabStore = createTabStore();

registerRootComponent(() => createElement(TabGate, { tabStore, App }));
