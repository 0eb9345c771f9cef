import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';

const RED = '#9B1C22';
const DEFAULT_ID = 'org.rollbook.app';

const { env } = process;

function builtInServer(address: string | undefined): URL | null {
  if (!address) return null;
  const url = URL.canParse(address) ? new URL(address) : null;
  if (url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`) return url;
  throw new Error('EXPO_PUBLIC_SERVER_URL must look like https://club.example.org, with no path.');
}

const server = builtInServer(env.EXPO_PUBLIC_SERVER_URL);
// Phones verify a domain only over HTTPS on its usual port.
const domain = server?.protocol === 'https:' && !server.port ? server.hostname : null;

// This file cannot import core's list, so it goes by the folders of words.
const languages = readdirSync(join(__dirname, 'src/i18n')).filter((name) => /^[a-z]{2}(-[A-Z]{2})?$/.test(name));

const config: ExpoConfig = {
  name: 'Rollbook',
  slug: 'rollbook',
  scheme: 'rollbook',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: env.IOS_BUNDLE_ID || DEFAULT_ID,
    supportsTablet: true,
    associatedDomains: domain ? [`webcredentials:${domain}`, `applinks:${domain}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Rollbook syncs with your club’s server, which may be on this network.',
    },
  },
  android: {
    package: env.ANDROID_PACKAGE || DEFAULT_ID,
    adaptiveIcon: { foregroundImage: './assets/tick.png', monochromeImage: './assets/tick.png', backgroundColor: RED },
    allowBackup: false,
    // Expo's template and modules ask for these, and the app uses none.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    permissions: ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'],
    intentFilters: domain
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: domain, path: '/join' }],
          },
        ]
      : undefined,
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    ['expo-localization', { supportedLocales: languages }],
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#F6F1E7',
        dark: { backgroundColor: '#171412' },
      },
    ],
  ],
  extra: { builtAt: Date.now(), eas: env.EAS_PROJECT_ID ? { projectId: env.EAS_PROJECT_ID } : undefined },
};

export default config;
