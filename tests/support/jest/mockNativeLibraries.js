require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The libraries below depend on layout, gestures or animation, which a test does not have.
jest.mock('@gorhom/bottom-sheet', () => require('../mocks/bottomSheet'));
jest.mock('@shopify/flash-list', () => require('../mocks/flashList'));
jest.mock('react-native-pager-view', () => require('../mocks/pagerView').PagerView);
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => require('../mocks/swipeable').Swipeable,
);
jest.mock('sonner-native', () => require('../mocks/sonner'));
