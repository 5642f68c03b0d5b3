import {defineConfig} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
  {ignores: ['dist']},
  typescriptEslint.configs.strict,
  {rules: {curly: 'error', eqeqeq: 'error'}},
  {
    files: ['src/**/*.ts'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
      'no-restricted-imports': [
        'error',
        {patterns: ['**/dev/**', '**/test/**', '**/bench/**']},
      ],
    },
  },
);
