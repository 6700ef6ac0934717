const OFFLINE = 'Playsprig never uses the network.';
const HERMES = 'Hermes lacks this, though Node and Chromium have it.';
const DIRECTLY = 'Name the global itself, so that the other bans can see it.';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MODULES = ['Linking', 'Networking'];

const ban = (key, message, names) =>
  names.map(name => ({[key]: name, message}));

/** What the app's source may not use. Tools and tests may. */
module.exports = {
  'no-restricted-globals': [
    'error',
    ...ban('name', OFFLINE, NETWORK_GLOBALS),
    ...ban('name', HERMES, ['structuredClone', 'TextDecoder', 'crypto']),
    ...ban('name', DIRECTLY, ['globalThis', 'global', 'window', 'self']),
  ],
  'no-restricted-properties': [
    'error',
    ...ban('property', OFFLINE, ['sendBeacon', ...NETWORK_MODULES]),
    ...ban('property', HERMES, ['toSorted']),
    {object: 'Object', property: 'groupBy', message: HERMES},
    {object: 'Map', property: 'groupBy', message: HERMES},
    {
      object: 'Intl',
      allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
      message: HERMES,
    },
  ],
  'no-restricted-imports': [
    'error',
    {
      paths: [
        {name: 'react-native', importNames: NETWORK_MODULES, message: OFFLINE},
        {
          name: 'react-native',
          importNames: ['StatusBar'],
          message:
            "Use the screen's statusBarStyle option: iOS allows only one of the two.",
        },
      ],
      patterns: [
        {
          group: ['react-native/*'],
          message: 'Import from "react-native" itself.',
        },
      ],
    },
  ],
  'no-restricted-syntax': [
    'error',
    // An address is all that an Image needs to make a request.
    ...ban('selector', OFFLINE, [
      'Literal[value=/^https?:/]',
      'TemplateElement[value.raw=/^https?:/]',
    ]),
  ],
};
