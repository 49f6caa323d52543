/** Builds `import/no-restricted-paths` zones in which a layer imports only the layers listed after it. */
function createLayerZones(rootDirectory, layers) {
  const toPaths = names => names.map(name => `${rootDirectory}/${name}`);
  return layers.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(layers.slice(0, index + 1).flat()),
    message: 'A layer must not import from a layer above it.',
  }));
}

const importZones = [
  {
    target: ['./contract', './mobile', './server'],
    from: ['./dev', './test', './bench', './scripts'],
    message: 'Release code must not import development code.',
  },
  { target: ['./contract', './mobile'], from: './server' },
  { target: ['./contract', './server'], from: './mobile' },
  {
    target: ['./mobile/App.tsx', './mobile/src/!(native)/**'],
    from: './mobile/src/native',
    message: 'Only entry points import native adapters.',
  },
  ...createLayerZones('./mobile/src', [
    ['screens'],
    ['components'],
    ['queries'],
    ['state'],
    ['services'],
    ['device'],
  ]),
  ...createLayerZones('./server/src', [
    ['routes', 'sockets', 'jobs'],
    ['middleware'],
    ['services'],
    ['db', 'gateways'],
  ]),
];

const textAttributes = [
  'accessibilityHint',
  'accessibilityLabel',
  'aria-label',
  'description',
  'hint',
  'label',
  'message',
  'placeholder',
  'subtitle',
  'title',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:@typescript-eslint/recommended'],
  plugins: ['import', 'i18next'],
  ignorePatterns: ['dist', '.cache', 'mobile/android', 'mobile/ios'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
    'no-void': 'off',
    'react/react-in-jsx-scope': 'off',
    '@typescript-eslint/no-non-null-assertion': 'error',
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: importZones },
    ],
  },
  overrides: [
    {
      files: ['*.js', '*.cjs'],
      env: { node: true },
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
      files: ['server/src/**'],
      parserOptions: {
        project: 'server/tsconfig.json',
        tsconfigRootDir: __dirname,
      },
      rules: {
        '@typescript-eslint/no-floating-promises': 'error',
        '@typescript-eslint/no-misused-promises': 'error',
      },
    },
    {
      files: ['mobile/**/*.{ts,tsx}', 'contract/src/rules/**'],
      rules: {
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
        // Chromium provides these APIs and Hermes does not.
        'no-restricted-globals': [
          'error',
          'crypto',
          'document',
          'localStorage',
          'navigator',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'DisplayNames',
            'ListFormat',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({ object: 'Intl', property })),
        ],
        // Each of these adds more than 500 KB to the release bundle.
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: ['@homefolk/contract', 'lucide-react-native', 'zod'].map(
              name => ({ name, allowTypeImports: true }),
            ),
          },
        ],
        '@typescript-eslint/no-import-type-side-effects': 'error',
        'i18next/no-literal-string': [
          'error',
          { mode: 'jsx-only', 'jsx-attributes': { include: textAttributes } },
        ],
      },
    },
    {
      // Playwright names its fixture callback `use`, which is not React's hook.
      files: ['test/e2e/**'],
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
