import { randomUUID as mockRandomUUID } from 'node:crypto'
import { format } from 'node:util'
import '@shopify/flash-list/jestSetup'
import 'react-native-gesture-handler/jestSetup'

jest.mock('expo-crypto', () => ({ randomUUID: () => mockRandomUUID() }))

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(),
    deactivateKeepAwake: jest.fn(),
}))

jest.mock('expo-localization', () => ({
    getLocales: () => [
        {
            languageTag: 'en-GB',
            languageCode: 'en',
            regionCode: 'GB',
            measurementSystem: 'metric',
        },
    ],
    getCalendars: () => [{ uses24hourClock: true }],
}))

jest.mock('react-native-worklets', () =>
    jest.requireActual<object>('react-native-worklets/src/mock'),
)

jest.mock(
    'react-native-safe-area-context',
    () =>
        jest.requireActual<{ default: object }>(
            'react-native-safe-area-context/jest/mock',
        ).default,
)

// Metro bundles the bottom sheet's source. Its CommonJS build would capture whole modules in worklets.
jest.mock('@gorhom/bottom-sheet', () =>
    jest.requireActual<object>('@gorhom/bottom-sheet/src'),
)

// The test renderer has no native view tags.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
    findNodeHandle: () => 1,
}))

// An icon is a font glyph, which would become part of the accessible names that tests query.
jest.mock('@react-native-vector-icons/material-design-icons', () => ({
    __esModule: true,
    default: 'Icon',
    MaterialDesignIcons: 'Icon',
}))

const consoleMessages: string[] = []

beforeEach(() => {
    for (const level of ['error', 'warn'] as const) {
        jest.spyOn(console, level).mockImplementation(
            (...values: unknown[]) => {
                consoleMessages.push(format(...values))
            },
        )
    }
})

afterEach(() => {
    const messages = new Set(consoleMessages.splice(0))
    jest.restoreAllMocks()
    if (messages.size > 0) {
        throw new Error(
            `Expected no console output, received:\n${[...messages].join('\n')}`,
        )
    }
})
