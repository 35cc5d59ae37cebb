import { randomUUID as mockRandomUUID } from 'node:crypto'
import { format } from 'node:util'

jest.mock('expo-crypto', () => ({ randomUUID: () => mockRandomUUID() }))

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
