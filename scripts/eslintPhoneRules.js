import globals from 'globals';

/** The browser globals that React Native implements. */
const SUPPORTED_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'Blob',
  'FormData',
  'WebSocket',
  'XMLHttpRequest',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'fetch',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
];

const UNAVAILABLE = 'It is not available on Hermes with React Native.';
const ENVIRONMENT_CHECK =
  'Do not branch on the environment: entry points pass services in.';

const MESSAGES_BY_GLOBAL = {
  ...Object.fromEntries(
    Object.keys(globals.browser)
      .filter(name => !SUPPORTED_GLOBALS.includes(name))
      .map(name => [name, UNAVAILABLE]),
  ),
  Buffer: "Import it from the 'buffer' package.",
  Iterator: UNAVAILABLE,
  URL: 'React Native implements only part of it.',
  URLSearchParams: 'React Native implements only part of it.',
  __DEV__: ENVIRONMENT_CHECK,
  console: 'Use the logger.',
  process: ENVIRONMENT_CHECK,
};

const UNAVAILABLE_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'abort' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
];

const ITERATOR_HELPER =
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]';

const RESTRICTED_SYNTAX = [
  {
    // `Object.keys(value)` has an argument and returns an array.
    selector: `${ITERATOR_HELPER} > CallExpression.object:matches([arguments.length=0][callee.property.name=/^(entries|keys|values)$/], [callee.property.name='matchAll'])`,
    message: 'Hermes has no iterator helpers. Spread the iterator first.',
  },
  {
    selector:
      "MemberExpression[property.name='reason']:matches([object.name=/signal$/i], [object.property.name=/signal$/i])",
    message: "React Native's AbortSignal has no reason.",
  },
  {
    selector:
      ":matches(BinaryExpression, SwitchCase) > Literal[value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: 'The app targets iOS and Android only.',
  },
];

/** Bans what passes in Node or a browser but fails on a phone. */
export const phoneRules = {
  'no-restricted-globals': [
    'error',
    {
      globals: Object.entries(MESSAGES_BY_GLOBAL).map(([name, message]) => ({
        name,
        message,
      })),
      checkGlobalObject: true,
    },
  ],
  'no-restricted-imports': [
    'error',
    { patterns: [{ group: ['node:*'], message: UNAVAILABLE }] },
  ],
  'no-restricted-properties': [
    'error',
    ...UNAVAILABLE_PROPERTIES.map(ban => ({ ...ban, message: UNAVAILABLE })),
  ],
  'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
};
