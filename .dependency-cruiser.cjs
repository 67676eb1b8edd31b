/** A feature imports values only from the features on later lines. */
const FEATURE_LAYERS = [
  ['nearby', 'all-tags', 'alerts', 'timeline', 'photos', 'team'],
  ['configuration', 'calibration'],
  ['read-out', 'sightings', 'events', 'templates'],
  ['tag-operations'],
  ['scanning', 'tags'],
  ['uploads', 'permissions'],
  ['auth'],
];

/** The code that composes the features. */
const TOP_LAYER =
  '^App/(index\\.js|app/(App\\.tsx|(createAppRuntime|runBackgroundTask)\\.ts|navigation/|screens/|redux/store\\.ts))';

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  '@sentry/react-native',
  'react-native-background-fetch',
  'react-native-ble-plx',
  'react-native-config',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-quick-base64',
];

const SHIPPED_CODE = '^(App/(index\\.js|app/)|Data/lib/|packages/[^/]+/src/)';
const TEST_FILE = '\\.test\\.tsx?$';
const FEATURES = '^App/app/features/';
const ADAPTERS = '^App/app/modules/';
const REACT_PACKAGES = 'node_modules/@?react';

function getFeaturePath(feature) {
  return `${FEATURES}${feature}/`;
}

/** Tests may import anything, so every rule exempts them. */
function createRule({ from, ...rule }) {
  const pathNot = [TEST_FILE, ...(from.pathNot ?? [])];
  return { ...rule, severity: 'error', from: { ...from, pathNot } };
}

const workspaceRules = [
  {
    name: 'no-cycle',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  {
    name: 'no-unresolved-import',
    from: { path: SHIPPED_CODE },
    to: { couldNotResolve: true },
  },
  {
    name: 'no-development-code-in-shipped-code',
    from: { path: SHIPPED_CODE },
    to: { path: ['^(dev|test|benchmarks|scripts)/', TEST_FILE] },
  },
  {
    name: 'no-undeclared-package',
    from: { path: SHIPPED_CODE },
    to: { dependencyTypes: ['npm-no-pkg', 'npm-unknown'] },
  },
  {
    name: 'no-value-from-dev-dependency',
    from: { path: SHIPPED_CODE },
    to: {
      dependencyTypes: ['npm-dev'],
      dependencyTypesNot: ['npm', 'type-only'],
    },
  },
  {
    name: 'no-node-module-on-phone',
    from: { path: SHIPPED_CODE, pathNot: ['^packages/server/'] },
    // Metro resolves `buffer` to the npm package of that name.
    to: { dependencyTypes: ['core'], pathNot: '^buffer$' },
  },
  {
    name: 'data-is-pure',
    from: { path: '^Data/' },
    to: { path: ['^(App|packages)/', REACT_PACKAGES] },
  },
  {
    name: 'packages-import-only-data',
    from: { path: '^packages/([^/]+)/' },
    to: { path: '^(App|packages)/', pathNot: '^packages/$1/' },
  },
  {
    name: 'no-react-in-packages',
    from: { path: '^packages/' },
    to: { path: REACT_PACKAGES, pathNot: 'node_modules/react-native-ble-plx/' },
  },
  {
    name: 'no-server-in-app',
    from: { path: '^App/' },
    to: { path: '^packages/server/' },
  },
];

const appRules = [
  {
    name: 'device-library-only-in-modules',
    // The entry point loads the native polyfills before anything else.
    from: { path: SHIPPED_CODE, pathNot: [ADAPTERS, '^App/index\\.js'] },
    to: {
      path: DEVICE_LIBRARIES.map(name => `node_modules/${name}/`),
      dependencyTypesNot: ['type-only'],
    },
  },
  {
    name: 'modules-only-in-entry-points',
    from: { path: '^App/app/', pathNot: [ADAPTERS] },
    to: { path: ADAPTERS },
  },
  {
    name: 'no-import-of-top-layer',
    from: { path: '^App/app/', pathNot: [TOP_LAYER] },
    to: { path: TOP_LAYER, dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'no-feature-in-bottom-layer',
    from: { path: '^App/app/', pathNot: [TOP_LAYER, FEATURES] },
    to: { path: FEATURES, dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'feature-missing-from-FEATURE_LAYERS',
    from: {},
    to: { path: FEATURES, pathNot: FEATURE_LAYERS.flat().map(getFeaturePath) },
  },
];

const featureRules = FEATURE_LAYERS.flatMap((features, layerIndex) => {
  const lowerFeatures = FEATURE_LAYERS.slice(layerIndex + 1).flat();
  return features.map(feature => ({
    name: `${feature}-imports-only-lower-features`,
    from: { path: getFeaturePath(feature) },
    to: {
      path: FEATURES,
      pathNot: [feature, ...lowerFeatures].map(getFeaturePath),
      dependencyTypesNot: ['type-only'],
    },
  }));
});

module.exports = {
  forbidden: [...workspaceRules, ...appRules, ...featureRules].map(createRule),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(App/(android|ios|vendor|build)|build|coverage)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'module', 'react-native', 'types'],
    },
  },
};
