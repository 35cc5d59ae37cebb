import * as Location from 'expo-location'
import { Platform } from 'react-native'
import { buildPermissionResponse } from '../../../test/nativeMocks/responses'
import type { LocationFix } from '../../domain/location'
import { createDeviceLocationSource } from './locationSource'

jest.mock('expo-location', () => ({
    Accuracy: { Highest: 5 },
    watchPositionAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    getForegroundPermissionsAsync: jest.fn(),
}))

const watchPosition = jest.mocked(Location.watchPositionAsync)
const removeSubscription = jest.fn()
const logError = jest.fn()
const locationSource = createDeviceLocationSource({ logError })

function collectFixes() {
    const fixes: LocationFix[] = []
    const unsubscribe = locationSource.watchLocation((fix) => fixes.push(fix))
    return { fixes, unsubscribe }
}

function emitLocation(
    coords: Partial<Location.LocationObjectCoords> = {},
    mocked = false,
) {
    watchPosition.mock.lastCall?.[1]({
        coords: {
            latitude: 50.6329,
            longitude: 3.0665,
            accuracy: 4,
            altitude: 24.2,
            altitudeAccuracy: 6,
            heading: 0,
            speed: 0,
            ...coords,
        },
        timestamp: 1000,
        mocked,
    })
}

beforeEach(() => {
    jest.clearAllMocks()
    jest.useFakeTimers({ now: 2000 })
    watchPosition.mockResolvedValue({ remove: removeSubscription })
})

afterEach(() => {
    jest.useRealTimers()
})

describe('watchLocation', () => {
    it('requests every fix without a settings dialog', () => {
        collectFixes()

        expect(watchPosition.mock.lastCall?.[0]).toEqual({
            accuracy: 5,
            distanceInterval: 0,
            timeInterval: 1000,
            mayShowUserSettingsDialog: false,
        })
    })

    it("reports a fix in the platform's altitude datum", () => {
        const { fixes } = collectFixes()

        emitLocation()

        expect(fixes).toEqual([
            {
                lat: 50.6329,
                lon: 3.0665,
                accuracyM: 4,
                altitudeM: 24.2,
                altitudeDatum: Platform.select({ ios: 'msl', android: 'hae' }),
                isMocked: false,
                timestampMs: 1000,
                receivedAtMs: 2000,
            },
        ])
    })

    it.each([
        { altitude: 0, altitudeAccuracy: 3, expected: 0 },
        { altitude: 0, altitudeAccuracy: 0, expected: null },
        { altitude: 0, altitudeAccuracy: -1, expected: null },
        {
            altitude: 66.7,
            altitudeAccuracy: 0,
            expected: Platform.OS === 'android' ? 66.7 : null,
        },
    ])(
        'reports altitude $altitude with accuracy $altitudeAccuracy as $expected',
        ({ expected, ...coords }) => {
            const { fixes } = collectFixes()

            emitLocation(coords)

            expect(fixes[0]?.altitudeM).toBe(expected)
        },
    )

    it('reports an accuracy of 0 as unknown', () => {
        const { fixes } = collectFixes()

        emitLocation({ accuracy: 0 })

        expect(fixes[0]?.accuracyM).toBeNull()
    })

    it('discards a location with a negative accuracy', () => {
        const { fixes } = collectFixes()

        emitLocation({ accuracy: -1 })

        expect(fixes).toEqual([])
    })

    it('marks a simulated fix', () => {
        const { fixes } = collectFixes()

        emitLocation({}, true)

        expect(fixes[0]?.isMocked).toBe(true)
    })

    it('stops a watch that is unsubscribed before it has started', async () => {
        const { fixes, unsubscribe } = collectFixes()

        unsubscribe()
        await jest.advanceTimersByTimeAsync(60_000)
        emitLocation()

        expect(removeSubscription).toHaveBeenCalledTimes(1)
        expect(fixes).toEqual([])
    })

    it('logs a watch that cannot start', async () => {
        const error = new Error('Google Play services are unavailable')
        watchPosition.mockRejectedValue(error)

        collectFixes()
        await jest.advanceTimersByTimeAsync(0)

        expect(logError).toHaveBeenCalledWith(error)
    })

    it('restarts after 15 s without a fix on iOS only', async () => {
        collectFixes()

        await jest.advanceTimersByTimeAsync(15_000)

        expect(watchPosition).toHaveBeenCalledTimes(
            Platform.OS === 'ios' ? 2 : 1,
        )
    })

    it('does not restart while fixes arrive', async () => {
        collectFixes()

        await jest.advanceTimersByTimeAsync(14_000)
        emitLocation()
        await jest.advanceTimersByTimeAsync(14_000)

        expect(watchPosition).toHaveBeenCalledTimes(1)
    })

    it('ages the first fix after a restart by its own timestamp', async () => {
        jest.replaceProperty(Platform, 'OS', 'ios')
        const { fixes } = collectFixes()
        await jest.advanceTimersByTimeAsync(15_000)

        emitLocation()

        expect(fixes[0]?.receivedAtMs).toBe(1000)
    })
})

describe('getAvailability', () => {
    const APPROXIMATE_DETAILS = Platform.select<
        Partial<Location.LocationPermissionResponse>
    >({
        android: { android: { accuracy: 'coarse' } },
        ios: { ios: { scope: 'whenInUse', accuracy: 'reduced' } },
    })

    it.each([
        ['precise', true, {}],
        ['approximate', true, APPROXIMATE_DETAILS],
        ['services_off', false, {}],
    ])('reports %s', async (expected, areServicesEnabled, details) => {
        jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(
            areServicesEnabled,
        )
        jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({
            ...buildPermissionResponse(),
            ...details,
        })

        expect(await locationSource.getAvailability()).toBe(expected)
    })
})
