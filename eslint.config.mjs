import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const UI_LAYERS = ['hooks', 'stores', 'components', 'lib'];

/** The directories under src/ that each layer may import, besides itself. */
const ALLOWED_LAYERS = {
  lib: [],
  locales: [],
  db: ['lib'],
  adapters: ['lib'],
  stores: ['lib'],
  location: ['db', 'lib'],
  services: ['db', 'lib'],
  runtime: ['location', 'services', 'db', 'locales', 'lib'],
  hooks: ['runtime', 'location', 'services', 'db', 'stores', 'lib'],
  components: UI_LAYERS,
  'components/ui': ['lib'],
  screens: UI_LAYERS,
  navigation: ['screens', ...UI_LAYERS],
};

const DEVICE_LIBRARIES = [
  '@callstack/liquid-glass',
  '@dr.pogodin/*',
  '@kingstinct/*',
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-android-widget',
  'react-native-background-geolocation',
  'react-native-bootsplash',
  'react-native-calendar-events',
  'react-native-compressor',
  'react-native-config',
  'react-native-haptic-feedback',
  'react-native-health-connect',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-maps',
  'react-native-share',
  'react-native-view-shot',
  'react-native-zip-archive',
];

function createLayerConfig([layer, allowedLayers]) {
  const paths = [
    { name: 'lucide-react-native', allowTypeImports: true, message: 'Import icons by subpath.' },
  ];
  const patterns = [
    {
      regex: `^@/(?!(${[layer, ...allowedLayers].join('|')})/)`,
      message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
    },
    { regex: '^(\\.\\./){2}', message: 'Import from another directory through @/.' },
  ];
  if (layer !== 'adapters') {
    patterns.push({
      group: DEVICE_LIBRARIES,
      message: 'Only src/adapters imports device libraries.',
    });
  }
  if (layer === 'lib') {
    patterns.push({
      regex: '^react(-native.*)?$',
      allowTypeImports: true,
      message: 'src/lib has no React code.',
    });
  }
  return {
    files: [`src/${layer}/**`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] },
  };
}

export default typescript.config(
  { ignores: ['.cache', 'android', 'ios', 'screenshots', '**/*.generated.ts'] },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.js', 'test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  ...Object.entries(ALLOWED_LAYERS).map(createLayerConfig),
);
