import { TurboModuleRegistry, type TurboModule } from 'react-native';

import { DEFAULT_DEV_API_PORT } from '../devContext';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The dev server runs on the host that served the bundle. */
export function getDevApiUrl(): string {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1];
  if (!host) throw new Error(`scriptURL (${scriptURL}) is not a Metro URL; run "npm run dev"`);
  return `http://${host}:${DEFAULT_DEV_API_PORT}`;
}
