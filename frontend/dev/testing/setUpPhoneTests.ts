import { configure } from '@testing-library/react-native';

import { setWindowSize, WINDOW_SIZES } from './windowSizes';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, and FlashList renders no row until it has measured its viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => setWindowSize(WINDOW_SIZES.phone));
