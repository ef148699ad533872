import 'react-native-gesture-handler/jestSetup';
import { restoreTimeZones } from './timeZone';

jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default;
});
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// React's development build captures a stack for every element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

afterEach(restoreTimeZones);
