// Runs each step of a native build that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync, execSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

type Platform = (typeof PLATFORMS)[number];

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = 'build/native';
const FORBIDDEN_MODULE_PATTERN = /^(dev|e2e|test|node_modules\/(react-native-web|react-dom))\//;
const HERMESC_DIRECTORIES: Record<string, string> = { darwin: 'osx-bin', win32: 'win64-bin' };
// Gradle and Xcode pass Hermes an unminified bundle. `--minify` is for comparing bundle sizes.
const SHOULD_MINIFY = process.argv.includes('--minify');

function runReactNative(commandLine: string): string {
  return execSync(`npx react-native ${commandLine}`, { encoding: 'utf8', stdio: 'pipe' });
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function checkAutolinking(): void {
  const { dependencies } = JSON.parse(runReactNative('config')) as {
    dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
  };
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert(platforms.android && platforms.ios, `${name} does not autolink on both platforms`);
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} libraries`);
}

function checkCodegen(): void {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen`;
  runReactNative(`codegen --platform all --outputPath ${outputPath}`);

  const providersPath = readdirSync(outputPath, { encoding: 'utf8', recursive: true }).find(entry =>
    entry.endsWith('RCTModuleProviders.mm'),
  );
  assert(providersPath, `Codegen wrote no RCTModuleProviders.mm to ${outputPath}`);
  assert(
    !readFileSync(path.join(outputPath, providersPath), 'utf8').includes('RNDatePickerManager'),
    'The react-native-date-picker patch is not applied, so the iOS app would fail at launch',
  );
  console.log('Codegen: passed');
}

function checkFontLinks(): void {
  const fontNames = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));
  for (const filePath of ['ios/Godwit/Info.plist', 'ios/Godwit.xcodeproj/project.pbxproj']) {
    const content = readFileSync(filePath, 'utf8');
    fontNames.forEach(name => assert(content.includes(name), `${filePath} does not list ${name}`));
  }
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runReactNative(
    `bundle --platform ${platform} --dev false --minify ${SHOULD_MINIFY} --entry-file index.js ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`,
  );

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const modulePaths = sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
  assert(modulePaths.includes('src/App.tsx'), `${bundlePath}.map does not list src/App.tsx`);
  assert.deepEqual(
    modulePaths.filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath)),
    [],
    `The ${platform} release bundle contains development modules`,
  );

  const hermescDirectory = HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin';
  const hermescPath = `node_modules/hermes-compiler/hermesc/${hermescDirectory}/hermesc`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(
    `${platform}: bundle ${formatFileSize(bundlePath)}, bytecode ${formatFileSize(bytecodePath)}`,
  );
}

rmSync(OUTPUT_DIRECTORY, { force: true, recursive: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
checkFontLinks();
PLATFORMS.forEach(checkReleaseBundle);
