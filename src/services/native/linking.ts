import { Linking } from 'react-native';

import type { LinkingService } from '../device';

let unreadLaunch: { sceneUrl: string | undefined } | null = null;

/**
 * Call for each new activity or scene. iOS gives a launching link to the scene, as `sceneUrl`,
 * where `Linking.getInitialURL` does not find it.
 */
export function recordLaunch(sceneUrl: string | undefined): void {
  unreadLaunch = { sceneUrl };
}

export const linking: LinkingService = {
  // Answers once per launch, so that recovery from a render error does not reopen the same screen.
  async getInitialUrl() {
    if (!unreadLaunch) return null;
    const { sceneUrl } = unreadLaunch;
    unreadLaunch = null;
    return sceneUrl ?? (await Linking.getInitialURL()) ?? null;
  },

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openAppSettings: () => Linking.openSettings(),
};
