import { mkdirSync, readdirSync, renameSync, statSync } from 'node:fs';
import path from 'node:path';
import Metro from 'metro';

export const PREVIEW_BUNDLE_PATH = path.resolve('build/preview/bundle.js');

/** An interrupted build must not leave a partial bundle that counts as current. */
const PARTIAL_BUNDLE_PATH = path.resolve('build/preview/partial.js');

const SOURCE_DIRECTORIES = ['src', 'dev'];
const CONFIG_FILES = ['babel.config.js', 'metro.config.js', 'package-lock.json'];

function isBundleCurrent(): boolean {
  const builtAtMs = statSync(PREVIEW_BUNDLE_PATH, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  const sourcePaths = SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(entry =>
      path.join(directory, entry),
    ),
  );
  return [...sourcePaths, ...CONFIG_FILES].every(input => statSync(input).mtimeMs < builtAtMs);
}

export async function buildPreviewIfOutdated(): Promise<void> {
  if (isBundleCurrent()) return;
  mkdirSync(path.dirname(PREVIEW_BUNDLE_PATH), { recursive: true });
  const config = await Metro.loadConfig();
  await Metro.runBuild(
    { ...config, reporter: { update() {} } },
    {
      entry: 'dev/browser/index.js',
      platform: 'web',
      dev: false,
      minify: false,
      out: PARTIAL_BUNDLE_PATH,
    },
  );
  renameSync(PARTIAL_BUNDLE_PATH, PREVIEW_BUNDLE_PATH);
}
