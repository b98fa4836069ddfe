// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import App from '@/app/App';
import { SECONDARY_SCREENS } from '@/app/secondaryScreens';
import { TRANSLATIONS } from '@/locales/translations';
import { createNativeServices } from '@/platform/native/createNativeServices';

// RootNavigator hides the splash screen once the stored session has been read.
void preventAutoHideAsync();

const services = createNativeServices();

registerRootComponent(() =>
  createElement(App, { services, screens: SECONDARY_SCREENS, translations: TRANSLATIONS }),
);
