import eslint from '@eslint/js'
import prettier from 'eslint-config-prettier/flat'
import jest from 'eslint-plugin-jest'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import sonarjs from 'eslint-plugin-sonarjs'
import testingLibrary from 'eslint-plugin-testing-library'
import unusedImports from 'eslint-plugin-unused-imports'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

/** A directory of src/ may import its own layer and the layers after it. */
const LAYERS = [
    ['app'],
    ['screens'],
    ['components', 'stamp'],
    ['context'],
    ['workflows'],
    ['export', 'stores'],
    ['db'],
    ['services'],
    ['i18n', 'theme'],
    ['domain'],
]

const TEST_FILES = ['**/*.test.{ts,tsx}']

function restrictImports(files, forbiddenDirectories) {
    const directories = [
        'dev',
        'test',
        'bench',
        'services/device',
        ...forbiddenDirectories,
    ]
    const restrictions = {
        patterns: [
            {
                regex: `^(\\.\\.?/)+(${directories.join('|')})/`,
                message:
                    'This import reverses the layer order in docs/architecture.md.',
            },
        ],
        paths: [
            {
                name: 'react',
                importNames: ['memo', 'useCallback', 'useMemo'],
                message: 'React Compiler memoizes automatically.',
            },
            {
                name: 'date-fns',
                message: 'Import by function, as in date-fns/addDays.',
            },
        ],
    }
    return {
        files,
        ignores: TEST_FILES,
        rules: { 'no-restricted-imports': ['error', restrictions] },
    }
}

export default defineConfig(
    globalIgnores([
        '**/.expo',
        '**/dist',
        '{,dev/}{android,ios}',
        'coverage',
        'test-results',
    ]),
    {
        linterOptions: { noInlineConfig: true },
        settings: { react: { version: 'detect' } },
    },
    eslint.configs.recommended,
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    reactHooks.configs.flat.recommended,
    sonarjs.configs.recommended,
    prettier,
    {
        files: ['**/*.{ts,tsx}'],
        extends: [tseslint.configs.strictTypeChecked],
        languageOptions: { parserOptions: { project: './tsconfig.json' } },
        plugins: { 'unused-imports': unusedImports },
        rules: {
            '@typescript-eslint/restrict-template-expressions': [
                'error',
                { allowNumber: true, allowNullish: false, allowAny: false },
            ],
            'unused-imports/no-unused-imports': 'error',
            // Reports syntax that makes React Compiler skip a component.
            'react-hooks/todo': 'error',
            // Duplicates @typescript-eslint/no-deprecated.
            'sonarjs/deprecation': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: [...TEST_FILES, 'test/**'],
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    restrictImports(['src/**'], []),
    LAYERS.map((directories, layerIndex) =>
        restrictImports(
            directories.map((directory) => `src/${directory}/**`),
            LAYERS.slice(0, layerIndex).flat(),
        ),
    ),
    { files: TEST_FILES, extends: [jest.configs['flat/recommended']] },
    {
        files: ['**/*.test.tsx'],
        extends: [testingLibrary.configs['flat/react']],
        settings: { 'testing-library/custom-renders': 'off' },
        // fireEvent is asynchronous in React Native Testing Library 14.
        rules: { 'testing-library/no-await-sync-events': 'off' },
    },
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
)
