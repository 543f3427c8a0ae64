import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

// expo-router/testing-library installs Reanimated's mock, under which the bottom sheet crashes.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

afterEach(() => {
  jest.clearAllTimers();
});
