import { CommonActions } from '@react-navigation/native';
import { act, renderAsync, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '../src/AppProviders';
import { navigationRef } from '../src/navigation/navigationRef';
import { RootNavigator } from '../src/navigation/RootNavigator';
import type { RootStackParamList, TabParamList } from '../src/navigation/types';
import { startTestRuntime, type TestRuntimeOptions } from './startTestRuntime';

interface RenderAppOptions extends TestRuntimeOptions {
  tab?: keyof TabParamList;
  route?: keyof RootStackParamList;
  params?: object;
}

/** Renders `element` inside the app's providers, on the real store and fake services. */
export async function renderWithProviders(element: ReactElement, options?: TestRuntimeOptions) {
  const runtime = await startTestRuntime(options);
  await renderAsync(
    <SafeAreaProvider>
      <AppProviders runtime={runtime}>{element}</AppProviders>
    </SafeAreaProvider>,
  );
  return { ...runtime, user: userEvent.setup() };
}

/** Renders the whole app with its real navigation, then opens `tab` and `route` if given. */
export async function renderApp({ tab, route, params, ...options }: RenderAppOptions = {}) {
  const result = await renderWithProviders(<RootNavigator />, options);
  if (tab) await act(async () => navigationRef.navigate('Tabs', { screen: tab }));
  if (route) await act(async () => navigationRef.dispatch(CommonActions.navigate(route, params)));
  return { ...result, navigation: navigationRef };
}
