const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In browsers expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');

// In browsers a module runs when it is first used, so a launch pays only for its first screen.
// That takes Babel's lazy imports for ES modules, since Expo's own transform runs a default import at once.
// One that must run at once is imported for its effect, in src/entry.web.ts.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: platform !== 'web', inlineRequires: platform === 'web' },
});

module.exports = config;
