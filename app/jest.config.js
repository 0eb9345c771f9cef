const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Packages that publish only ES modules, which Metro takes as they are and Jest does not.
const ES_MODULES = [
  '@exodus',
  '@formatjs',
  '@noble',
  '@shopify',
  'color',
  'country-to-currency',
  'd3-',
  'ensure-string',
  'internmap',
  'lucide-react-native',
  'p-limit',
  'uuid',
  'yocto-queue',
];

function project({ watchPlugins, ...preset }) {
  const [packages, ...others] = preset.transformIgnorePatterns;
  return {
    ...preset,
    testMatch: ['<rootDir>/phone-tests/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/phone-tests/hermes.ts', '<rootDir>/phone-tests/native-modules.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`), ...others],
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  // A second worker would compile the whole app a second time. The memory limit keeps the one in a process of its own.
  maxWorkers: 1,
  workerIdleMemoryLimit: '2GB',
  // On a first run, the test that loads the routes also waits for Babel to compile the whole app.
  testTimeout: 600_000,
};
