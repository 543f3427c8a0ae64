import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

// expo-router/testing-library installs Reanimated's mock, under which the bottom sheet crashes.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native', () =>
  Object.defineProperties(jest.requireActual('react-native'), {
    // The test renderer creates no native views, and the bottom sheet needs its scroll view's tag.
    findNodeHandle: { value: (instance) => (instance ? 1 : null) },
    // The draggable list calls this deprecated API, which React Native implements the same way.
    InteractionManager: { value: { runAfterInteractions: (task) => setImmediate(task) } },
  }),
);

setUpTests();

afterEach(() => {
  jest.clearAllTimers();
});
