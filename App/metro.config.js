const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // The other workspaces and the hoisted node_modules are in the repository root.
  watchFolders: [path.join(__dirname, '..')],
});

// Adds the debug id that links a bundle to its source map.
module.exports = withSentryConfig(config, {
  includeWebFeedback: false,
  includeWebReplay: false,
});
