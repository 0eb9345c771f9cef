module.exports = {
  // In browsers an import runs its module when it is first used. See also metro.config.js.
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  // Bundles only the parts of Paper that are used.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
