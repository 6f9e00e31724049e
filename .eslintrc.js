const PHONE_ONLY_LIBRARIES = {
  group: [
    '@dr.pogodin/*',
    '@iternio/*',
    '@notifee/*',
    '@op-engineering/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
    '@react-native-voice/*',
    '@sayem314/*',
    'llama.rn',
    'react-native-background-fetch',
    'react-native-ble-plx',
    'react-native-compass-heading',
    'react-native-haptic-feedback',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-quick-*',
    'react-native-sensitive-info',
    '**/native/*',
  ],
  message: 'Use the Device interface; only src/native/ imports phone code.',
};
const DEVELOPMENT_CODE = {
  group: ['**/dev/*', '**/test/*', '**/tools/*'],
  message: 'The app cannot import development code; entry points inject it.',
};
const REACT = {
  group: ['react', 'react-native', '@react-navigation/*'],
  message: 'This layer runs without React.',
};
const RAW_CONTROLS = {
  name: 'react-native',
  importNames: ['Alert', 'Button', 'Pressable', 'Text', 'TouchableOpacity'],
  message: 'Use Dialog, Button, Touchable or AppText from components/common.',
};
const UI_LAYERS = ['screens', 'components', 'navigation', 'theme'];

function forbidLayers(...layers) {
  return {
    group: layers.flatMap(layer => [`../**/${layer}`, `../**/${layer}/*`]),
    message:
      'Imports point one way: screens, stores, services, storage, device.',
  };
}

function restrictImports(files, patterns, paths = []) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths, patterns: [DEVELOPMENT_CODE, ...patterns] },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', 'android/', 'ios/'],
  env: { es2022: true },
  rules: {
    curly: 'error',
    // Binary protocols need bitwise operators.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    restrictImports(
      ['App.tsx', 'src/**'],
      [PHONE_ONLY_LIBRARIES, forbidLayers('storage')],
      [RAW_CONTROLS],
    ),
    restrictImports(
      ['src/components/common/**'],
      [PHONE_ONLY_LIBRARIES, forbidLayers('storage')],
    ),
    restrictImports(
      ['src/stores/**'],
      [PHONE_ONLY_LIBRARIES, forbidLayers(...UI_LAYERS, 'storage')],
    ),
    restrictImports(
      ['src/services/**'],
      [PHONE_ONLY_LIBRARIES, REACT, forbidLayers(...UI_LAYERS, 'stores')],
    ),
    restrictImports(
      ['src/storage/**'],
      [
        PHONE_ONLY_LIBRARIES,
        REACT,
        forbidLayers(...UI_LAYERS, 'stores', 'services'),
      ],
    ),
    restrictImports(
      ['src/device/**', 'src/models/**', 'src/utils/**'],
      [
        PHONE_ONLY_LIBRARIES,
        forbidLayers(...UI_LAYERS, 'stores', 'services', 'storage'),
      ],
    ),
    restrictImports(['src/native/**'], [forbidLayers('screens', 'storage')]),
    {
      files: ['src/screens/**', 'src/components/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Use a color token from src/theme.',
          },
          {
            selector:
              'ImportDeclaration[importKind="value"][source.value=/\\u002Fservices\\u002F/]',
            message: 'Reach services through a hook in src/stores.',
          },
        ],
      },
    },
  ],
};
