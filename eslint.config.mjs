import expo from 'eslint-config-expo/flat.js';
import accessibility from 'eslint-plugin-react-native-a11y';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const root = import.meta.dirname;

const TESTS = [
  '**/__tests__/**',
  '**/*.{test,spec}.{ts,tsx}',
  'e2e/**',
  'server/src/testing/**',
  'mobile/src/testing/support/**',
];

const barred = (target, from, message) => ({ target, from, message });

const IMPORT_DIRECTION = [
  barred('domain', ['server', 'mobile'], 'The domain depends on neither the server nor the app.'),
  barred('server', 'mobile', 'Share code through the domain.'),
  barred('mobile', 'server', 'Share code through the domain.'),
  barred(
    'mobile/src/services',
    ['mobile/app', 'mobile/src/components', 'mobile/src/hooks', 'mobile/src/context'],
    'Screens use hooks, and hooks use services; never the reverse.',
  ),
  barred('mobile/src', 'mobile/app', 'Routes compose the rest, and nothing imports them.'),
  barred(['domain', 'server', 'mobile'], ['e2e', 'bench', 'scripts'], 'The product does not depend on its tooling.'),
];

const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';
const COLOUR_KEY = '/^(color|fill|stroke)$|Color$/';
const SIZE_KEY =
  '/^(size|fontSize|fontWeight|lineHeight|letterSpacing|gap|(row|column)Gap|(margin|padding).*|border.*(Radius|Width)|width|height|(min|max)(Width|Height)|top|right|bottom|left)$/';
const NAMED_COLOUR = 'Literal[value=/^(?!transparent$|none$)(white|black|red|green|blue|gr[ae]y|yellow|orange)$/]';
const NUMBER = ':matches(Literal[value>0], UnaryExpression[argument.value>0])';

const RAW_COLOURS = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  `:matches(Property[key.name=${COLOUR_KEY}], JSXAttribute[name.name=${COLOUR_KEY}]) > ${NAMED_COLOUR}`,
].map((selector) => ({ selector, message: 'Name a colour of the design system.' }));

const RAW_SIZES = [
  `Property[key.name=${SIZE_KEY}] > ${NUMBER}`,
  `Property[key.name=${SIZE_KEY}] > ConditionalExpression > ${NUMBER}`,
  `JSXAttribute[name.name=${SIZE_KEY}] > JSXExpressionContainer > ${NUMBER}`,
].map((selector) => ({ selector, message: 'Name a size of the design system.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'mobile/{ios,android}/', '.data/', 'test-results/']),
  expo,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: `${root}/mobile/tsconfig.json` } },
    },
    rules: {
      // The compiler checks these, and far faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Metro takes assets through `require`.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: root, zones: IMPORT_DIRECTION }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-native-a11y': accessibility },
    rules: {
      ...accessibility.configs.all.rules,
      // A hint belongs only where the label leaves the result unclear.
      'react-native-a11y/has-accessibility-hint': 'off',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@home-nursing/domain/*', 'zod'],
              message: "Import from '@home-nursing/domain': the schemas would bring zod into the app's bundle.",
            },
            { group: ['@react-navigation/*'], message: 'This expo-router breaks beside React Navigation.' },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/{app,src}/**/*.ts'],
    ignores: [...TESTS, 'mobile/src/design-system/**'],
    rules: { 'no-restricted-syntax': ['error', ...RAW_COLOURS] },
  },
  {
    files: ['mobile/{app,src}/**/*.tsx', 'mobile/src/components/**/*.ts'],
    ignores: [...TESTS, 'mobile/src/design-system/**'],
    rules: { 'no-restricted-syntax': ['error', ...RAW_COLOURS, ...RAW_SIZES] },
  },
  // The compiler doesn't read the tests.
  { files: TESTS, rules: { 'import/named': 'error' } },
  {
    // Playwright's fixtures have a callback named `use`, which is no React hook.
    ignores: ['mobile/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    // Jest's mock factories can load modules only through `require`.
    files: ['mobile/**/*.test.tsx', 'mobile/src/testing/support/**'],
    languageOptions: { globals: { jest: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
