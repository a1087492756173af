import { Linking } from 'react-native';

import type { LinkingService } from '../device';

let sceneLaunchUrl: string | undefined;

/** iOS gives a launching link to the scene, where `Linking.getInitialURL` does not find it. */
export function setSceneLaunchUrl(url: string | undefined): void {
  sceneLaunchUrl = url;
}

export const linking: LinkingService = {
  getInitialUrl: async () => sceneLaunchUrl ?? (await Linking.getInitialURL()) ?? null,

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openAppSettings: () => Linking.openSettings(),
};
