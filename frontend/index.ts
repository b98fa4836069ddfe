// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from '@/app/App';
import { createNativeServices } from '@/platform/native/createNativeServices';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
