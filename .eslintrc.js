const NATIVE_ONLY = [
  '@dr.pogodin/react-native-fs',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-background-fetch',
  'react-native-encrypted-storage',
  'react-native-get-random-values',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-share',
  'react-native-skeleton-placeholder',
  'react-native-webview',
];

const HERMES = 'Hermes lacks it, though Node and Chromium have it.';

/** Imports run one way, so each layer names the folders above it. */
const layer = (files, folders, libraries = []) => ({
  files,
  excludedFiles: ['**/__tests__/**'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: libraries,
        patterns: ['dev', 'e2e', 'bench', '__tests__', ...folders].flatMap(
          folder => [`./${folder}`, `../**/${folder}`],
        ),
      },
    ],
  },
});

const appLayer = (files, folders) =>
  layer(files, ['server', 'native', ...folders], NATIVE_ONLY);

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  parserOptions: {ecmaVersion: 'latest'},
  ignorePatterns: ['build/', 'android/', 'ios/', '!.*.js'],
  rules: {
    'no-undef': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['server/**', 'dev/**', 'e2e/**', 'bench/**', '**/__tests__/**'],
      env: {node: true},
    },
    {files: ['dev/web/**', 'e2e/**', 'bench/**'], env: {browser: true}},
    {
      files: ['index.js', 'src/**', 'rules/*.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          {name: '__DEV__', message: 'Entries hand services in instead.'},
          {name: 'TextDecoder', message: HERMES},
          {name: 'structuredClone', message: HERMES},
          {name: 'URL', message: "React Native's URL is partial."},
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'RelativeTimeFormat',
            'ListFormat',
            'Segmenter',
            'DisplayNames',
          ].map(property => ({object: 'Intl', property, message: HERMES})),
          {property: 'toSorted', message: HERMES},
        ],
      },
    },
    {
      files: ['src/**'],
      rules: {
        'react-native/no-color-literals': 'error',
        'react/jsx-no-literals': 'error',
      },
    },
    layer(['index.js'], ['server']),
    layer(['rules/**'], ['src', 'server']),
    layer(['server/src/**'], ['src']),
    layer(['src/native/**'], ['server', 'screens', 'hooks', 'stores']),
    appLayer(['src/*.js', 'src/navigation/**'], []),
    appLayer(['src/screens/**'], ['navigation']),
    appLayer(['src/sections/**'], ['navigation', 'screens']),
    appLayer(
      ['src/hooks/**'],
      ['navigation', 'screens', 'sections', 'components'],
    ),
    appLayer(
      ['src/services/**', 'src/stores/**'],
      ['navigation', 'screens', 'sections', 'components', 'hooks'],
    ),
    appLayer(
      ['src/components/**'],
      ['navigation', 'screens', 'sections', 'hooks', 'stores', 'services'],
    ),
  ],
};
