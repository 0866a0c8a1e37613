import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '*/test/**'];

const NO_DEV_CODE = {
  regex: '(^@prelude|\\.\\.)/(dev|test)(/|$)',
  message: 'Shipped code must not import from dev/ or test/.',
};
const NO_ADAPTERS = {
  regex: '/adapters/',
  message: 'src/ depends on ports; an entry point passes the adapters in.',
};

/** Later blocks replace the rule's options, so each one repeats the restrictions that it inherits. */
function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [NO_DEV_CODE, ...patterns] }],
    },
  };
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      // TypeScript already checks these, and they are slow.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: [
      '{domain,backend,mobile}/src/**/*.{ts,tsx}',
      '{backend,mobile}/adapters/**/*.{ts,tsx}',
      'dev/{app,server}/**/*.{ts,tsx}',
      'backend/main.ts',
      'mobile/index.ts',
    ],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: TEST_FILES,
    // Playwright names its fixture callback `use`.
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },

  restrictImports(['{backend,mobile}/adapters/**/*.{ts,tsx}', 'backend/main.ts', 'mobile/index.ts'], []),
  restrictImports(
    ['domain/src/**/*.ts'],
    [
      {
        regex: '^(node:|react|expo|fastify|@prelude/)',
        message: 'The domain is plain TypeScript, used by both sides.',
      },
    ],
  ),
  restrictImports(['{backend,mobile}/src/**/*.{ts,tsx}'], [NO_ADAPTERS]),
  restrictImports(
    ['backend/src/{services,ports}/**/*.ts'],
    [
      NO_ADAPTERS,
      {
        regex: '^(fastify|pg|drizzle-orm)|/(routes|plugins|middlewares)/',
        message: 'Services know neither HTTP nor SQL.',
      },
    ],
  ),
  restrictImports(
    ['mobile/src/{services,stores}/**/*.ts'],
    [
      NO_ADAPTERS,
      {
        regex: '^(react|expo)|/(screens|components|hooks|navigation)/',
        message: 'Services and stores have no UI dependency.',
      },
    ],
  ),
  restrictImports(
    ['mobile/src/components/**/*.{ts,tsx}'],
    [
      NO_ADAPTERS,
      {
        regex: '/(screens|services|stores|hooks/records)/',
        allowTypeImports: true,
        message: 'Components take props and fetch nothing.',
      },
    ],
  ),
);
