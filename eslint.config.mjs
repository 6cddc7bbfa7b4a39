import js from '@eslint/js'
import { defineConfig } from 'eslint/config'
import reactHooks from 'eslint-plugin-react-hooks'
import importSort from 'eslint-plugin-simple-import-sort'
import globals from 'globals'
import ts from 'typescript-eslint'

const tests = ['**/*.spec.{ts,tsx}', 'src/tests/**', 'e2e/**', '__mocks__/**']

/** Imports run one way: each folder names what it may not reach. */
const boundary = (files, forbidden) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(${forbidden.join('|')})`,
            message: 'See the import rules in docs/architecture.md.'
          }
        ]
      }
    ]
  }
})
const engineInternals = '/engine/(?!jobs/types)'
const viewerInternals = '/viewer/(?!scene/protocol|standalone/document)'

export default defineConfig(
  {
    ignores: [
      'android',
      'ios',
      'build',
      'dist',
      'python',
      '.cache',
      'test-results',
      'bench/results'
    ]
  },
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    plugins: { 'import-sort': importSort, 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^/'], ['^\\.']] }
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true }
      ]
    }
  },
  {
    files: ['**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' }
  },
  {
    files: ['{src,web,cli,bench,scripts}/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' }
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true }
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      'max-lines': ['error', { max: 300 }]
    }
  },
  {
    // A style sheet's type is its content.
    files: ['src/**/styles.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' }
  },
  {
    // Hot loops index typed arrays inside bounds that they have just checked.
    files: ['src/{engine,geo}/**', 'bench/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' }
  },
  {
    // These folders run on Hermes.
    files: ['src/{app,geo,ui,redux,errors,locales}/**', '**/*.native.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'window',
          'document',
          'navigator',
          'Worker',
          'WebAssembly',
          'TextDecoder',
          'Buffer',
          'structuredClone'
        ]
      ]
    }
  },
  boundary(['src/geo/**'], ['/(app|engine|libs|ui|redux|viewer)', 'react']),
  boundary(['src/engine/**'], ['/(app|libs|ui|redux|viewer)', 'react']),
  boundary(
    ['src/libs/**'],
    ['/(app/(domain|view)|redux)', engineInternals, viewerInternals]
  ),
  boundary(['src/ui/**'], ['/(app/(domain|view)|geo|engine|redux|viewer)']),
  boundary(
    ['src/app/domain/**'],
    ['/(app/view|ui)', engineInternals, viewerInternals]
  ),
  boundary(['src/app/view/**'], ['/libs/database', engineInternals, '/viewer']),
  boundary(
    ['src/viewer/**'],
    [
      '/app/(?!theme|domain/(stories|styling))',
      '/libs/(?!map/|files/(paths|webFiles))',
      '/(engine|ui|redux)',
      'react'
    ]
  ),
  {
    files: tests,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off'
    }
  }
)
