import { useLayoutEffect, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from '../../../app.json';
import { recordLaunch } from './linking';

export function registerRootComponent(app: ReactElement): void {
  /** `SceneDelegate.swift` passes `launchUrl`. */
  function Root({ launchUrl }: { launchUrl?: string }) {
    // Layout effects run before the navigator's effect asks for the initial URL.
    useLayoutEffect(() => recordLaunch(launchUrl), [launchUrl]);
    return <SafeAreaProvider>{app}</SafeAreaProvider>;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
