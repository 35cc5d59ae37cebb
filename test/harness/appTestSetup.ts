import { getMockContext } from 'expo-router/testing-library'
import { Platform } from 'react-native'
import type * as Reanimated from 'react-native-reanimated'

const COLD_TRANSFORM_TIMEOUT_MS = 600_000

// The bottom sheet needs the real Reanimated, which the router's testing library replaces.
jest.dontMock('react-native-reanimated')

// Reanimated warns about hook dependencies inside the bottom sheet, and about Jest's missing view tags.
const { configureReanimatedLogger, ReanimatedLogLevel } = jest.requireActual<
    typeof Reanimated
>('react-native-reanimated')
configureReanimatedLogger({ level: ReanimatedLogLevel.error })

// Paper chooses its animation driver by this version, which the preset reports as 1000.0.
Object.assign(Platform.constants.reactNativeVersion, { major: 0, minor: 88 })

beforeAll(() => {
    const routes = getMockContext('src/app')
    for (const routePath of routes.keys()) {
        routes(routePath)
    }
}, COLD_TRANSFORM_TIMEOUT_MS)

beforeEach(() => {
    jest.useRealTimers()
})
