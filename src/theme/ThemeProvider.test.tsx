import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { ThemeProvider, useTheme } from './ThemeProvider';

it.each([
  ['system', 'dark', 'dark'],
  ['system', null, 'light'],
  ['light', 'dark', 'light'],
  ['dark', 'light', 'dark'],
])('with appearance %s and system scheme %s is %s', (appearance, systemScheme, expected) => {
  jest.mocked(useColorScheme).mockReturnValue(systemScheme);

  const { result } = renderHook(useTheme, {
    wrapper: ({ children }) => <ThemeProvider appearance={appearance}>{children}</ThemeProvider>,
  });

  expect(result.current.scheme).toBe(expected);
});
