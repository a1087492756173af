import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

// The test renderer has no native views, so the bottom sheet logs this for every open sheet.
const SHEET_NODE_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const logWarning = console.warn;
console.warn = (...values) => {
  if (values[0] !== SHEET_NODE_HANDLE_WARNING) logWarning(...values);
};
