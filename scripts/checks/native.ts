// What can be known of the phone builds without Apple's or Google's tools.
import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { LANGUAGES } from '@rollbook/core/languages';
import { INVITE_PATH } from '@rollbook/core/sync/invite-link';
import { satisfies } from 'semver';
import { APP, SCRATCH_DIR } from '../paths';
import { capture, expo, installedManifest } from '../programs';

const DOMAIN = 'club.example.org';
const SETTINGS = {
  IOS_BUNDLE_ID: 'org.example.dojo-ios',
  ANDROID_PACKAGE: 'org.example.dojo',
  EXPO_PUBLIC_SERVER_URL: `https://${DOMAIN}`,
};
/** Inside the checkout, where it finds the installed packages. */
const COPY = join(SCRATCH_DIR, 'prebuild');

const require = createRequire(join(APP, 'package.json'));
const plist: typeof import('@expo/plist').default = require('@expo/plist').default;
const { AndroidConfig }: typeof import('expo/config-plugins') = require('expo/config-plugins');
const read = (path: string): string => readFileSync(join(COPY, path), 'utf8');

function checkVersions(): void {
  const wanted: Record<string, string> = require('expo/bundledNativeModules.json');
  const { dependencies, devDependencies } = require('./package.json');
  const misfits = Object.keys({ ...dependencies, ...devDependencies }).flatMap((name) => {
    const { version } = require(installedManifest(name, APP));
    const range = wanted[name];
    return range && !satisfies(version, range) ? [`${name} is ${version}, and Expo wants ${range}`] : [];
  });
  assert.deepEqual(misfits, []);
}

/** In a copy, since prebuild edits package.json. */
async function prebuild(): Promise<void> {
  rmSync(COPY, { recursive: true, force: true });
  mkdirSync(COPY, { recursive: true });
  for (const name of ['app.config.ts', 'package.json', 'assets', 'src/i18n']) {
    cpSync(join(APP, name), join(COPY, name), { recursive: true });
  }
  const program = expo('prebuild', '--no-install');
  const env = { ...program.env, ...SETTINGS, EXPO_NO_GIT_STATUS: '1' };
  const { passed, output } = await capture({ ...program, cwd: COPY, env });
  console.log(output);
  assert(passed, 'Prebuild failed.');
}

function checkIos(): void {
  const info = plist.parse(read('ios/Rollbook/Info.plist'));
  const schemes = info.CFBundleURLTypes.flatMap((type: { CFBundleURLSchemes: string[] }) => type.CFBundleURLSchemes);
  assert.match(read('ios/Rollbook.xcodeproj/project.pbxproj'), /BUNDLE_IDENTIFIER = "org\.example\.dojo-ios"/);
  assert.deepEqual(schemes, ['rollbook', SETTINGS.IOS_BUNDLE_ID, 'exp+rollbook']);
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ['NSLocalNetworkUsageDescription'],
  );
  assert.deepEqual(new Set(info.CFBundleLocalizations), new Set(LANGUAGES));
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.deepEqual(
    { ...plist.parse(read('ios/Rollbook/Rollbook.entitlements')) },
    { 'com.apple.developer.associated-domains': [`webcredentials:${DOMAIN}`, `applinks:${DOMAIN}`] },
  );
  assert.match(read('ios/Rollbook/Images.xcassets/AppIcon.appiconset/Contents.json'), /\.png/);
  assert.match(read('ios/Rollbook/SplashScreen.storyboard'), /SplashScreenLogo/);
}

async function checkAndroid(): Promise<void> {
  const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainActivityOrThrow } = AndroidConfig.Manifest;
  const file = await readAndroidManifestAsync(join(COPY, 'android/app/src/main/AndroidManifest.xml'));
  const application = getMainApplicationOrThrow(file).$;
  const activity = getMainActivityOrThrow(file);
  const permissions = (file.manifest['uses-permission'] ?? []).filter(({ $ }) => $['tools:node'] !== 'remove');
  const verified = activity['intent-filter']?.filter((filter) => filter.$?.['android:autoVerify'] === 'true');

  assert.match(read('android/app/build.gradle'), /applicationId 'org\.example\.dojo'/);
  assert.deepEqual(permissions.map(({ $ }) => $['android:name']).sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
  ]);
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:usesCleartextTraffic'], undefined);
  // React Native's BackHandler, which guards unsaved forms, relies on this.
  assert.equal(application['android:enableOnBackInvokedCallback'], 'false');
  assert.equal(activity.$['android:windowSoftInputMode'], 'adjustResize');
  assert.deepEqual(
    verified?.flatMap(({ data = [] }) => data.map(({ $ }) => ({ ...$ }))),
    [{ 'android:scheme': 'https', 'android:host': DOMAIN, 'android:path': INVITE_PATH }],
  );
  for (const language of LANGUAGES)
    assert(read('android/app/src/main/res/xml/locales_config.xml').includes(`"${language}"`));
  assert(AndroidConfig.Scheme.hasScheme('exp+rollbook', file));
  assert.match(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome/);
  assert.match(read('android/app/src/main/res/values/styles.xml'), /splashscreen_logo/);
}

checkVersions();
await prebuild();
checkIos();
await checkAndroid();
rmSync(COPY, { recursive: true });
console.log('The versions fit Expo, and both native projects are as intended.');
