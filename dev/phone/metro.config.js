const { mergeConfig } = require('@react-native/metro-config');

const appConfig = require('../../App/metro.config');

module.exports = mergeConfig(appConfig, {
  // A debug build requests index.bundle, which resolves against this root.
  projectRoot: __dirname,
  // Assets are outside the root, and a URL path cannot hold their `..` segments.
  transformer: { publicPath: '/assets/?unstable_path=.' },
});
