import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { SheetHost, ToastHost } from './components';
import { ServicesContext } from './hooks/useServices';
import { useUnreachableServerToast } from './hooks/useUnreachableServerToast';
import { navigationRef } from './navigation/navigationRef';
import type { AppRuntime } from './runtime';
import { SignInSheetProvider } from './screens/auth/SignInSheetProvider';
import { ErrorBoundary } from './screens/error/ErrorBoundary';
import { selectIsStarted } from './store/device/deviceSelectors';
import { useAppSelector } from './store/hooks';
import { selectAppearance } from './store/settings/settingsSelectors';
import { createNavigationTheme, ThemeProvider, useTheme } from './theme';

export function AppProviders({ runtime, children }: PropsWithChildren<{ runtime: AppRuntime }>) {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={runtime.services}>
        <Provider store={runtime.store}>
          <StoredThemeProvider>
            <ErrorBoundary>
              <NavigationProvider>{children}</NavigationProvider>
            </ErrorBoundary>
          </StoredThemeProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

/** Renders nothing until stored state has loaded, so that no screen flashes its empty state. */
function StoredThemeProvider({ children }: PropsWithChildren) {
  const isStarted = useAppSelector(selectIsStarted);
  const appearance = useAppSelector(selectAppearance);
  return isStarted ? <ThemeProvider appearance={appearance}>{children}</ThemeProvider> : null;
}

function NavigationProvider({ children }: PropsWithChildren) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useUnreachableServerToast();

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <SheetHost>
        <SignInSheetProvider>{children}</SignInSheetProvider>
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}
