const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['build', 'screenshots-output', 'server', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory) + path.sep;
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** The browser preview replaces the renderer and no other module. */
function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') return context.resolveRequest(context, moduleName, platform);

  return context.resolveRequest(
    {
      ...context,
      mainFields: ['browser', 'module', 'main'],
      preferNativePlatform: false,
      unstable_conditionNames: ['browser'],
    },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern),
    platforms: ['android', 'ios', 'web'],
    resolveRequest,
    // Without `module-sync`, Redux Toolkit is bundled twice: as an ES module and as CommonJS.
    unstable_conditionNames: ['react-native', 'module-sync'],
  },
  server: {
    rewriteRequestUrl: url => url.replace(/^\/preview\b.*/, '/assets/dev/browser/index.html'),
  },
  transformer: {
    // The default is an absolute path, which would give each checkout its own transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
