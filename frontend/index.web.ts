import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createChunkStore } from '@/app/site/createChunkStore';
import Site from '@/app/site/Site';
import { resolveLanguage } from '@/locales/languages';
import { createTabStore } from '@/platform/browser/createTabStore';
import { getPageLocales } from '@/platform/browser/pageLanguage';

const tabStore = createTabStore();
const chunkStore = createChunkStore(resolveLanguage(getPageLocales()));

registerRootComponent(() => createElement(Site, { tabStore, chunkStore }));
