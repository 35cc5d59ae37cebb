import { PermissionStatus } from 'expo'
import {
    getForegroundPermissionsAsync,
    watchHeadingAsync,
    type LocationHeadingObject,
} from 'expo-location'
import { setImmediate as flushPromises } from 'node:timers/promises'
import { buildPermissionResponse } from '../../../test/nativeMocks/responses'
import {
    Accelerometer,
    emitUpVector,
    Magnetometer,
} from '../../../test/nativeMocks/sensors'
import { createDeviceCompassSource } from './compassSource'

jest.mock('expo-sensors', () =>
    jest.requireActual<object>('../../../test/nativeMocks/sensors'),
)
jest.mock('expo-location', () => ({
    getForegroundPermissionsAsync: jest.fn(),
    watchHeadingAsync: jest.fn(),
}))

const UPRIGHT = { x: 0, y: 1, z: 0 }
const MAGNETIC_FIELD = { x: -19, y: -45, z: 0 }

const onReading = jest.fn()
const removeHeadingSubscription = jest.fn()
let unsubscribe: () => void

async function startCompass(locationStatus = PermissionStatus.GRANTED) {
    jest.mocked(getForegroundPermissionsAsync).mockResolvedValue(
        buildPermissionResponse(locationStatus),
    )
    jest.mocked(watchHeadingAsync).mockResolvedValue({
        remove: removeHeadingSubscription,
    })
    unsubscribe = createDeviceCompassSource({
        logError: jest.fn(),
    }).watchCompass(onReading)
    await flushPromises()
}

function emitReading(heading?: LocationHeadingObject) {
    if (heading) {
        jest.mocked(watchHeadingAsync).mock.lastCall?.[0](heading)
    }
    emitUpVector(UPRIGHT)
    Magnetometer.emitSample(MAGNETIC_FIELD)
}

afterEach(async () => {
    unsubscribe()
    await flushPromises()
    jest.clearAllMocks()
})

it('reports the up vector of an upright phone as +y', async () => {
    await startCompass()

    emitReading()

    expect(onReading.mock.lastCall).toMatchObject([
        { up: UPRIGHT, magneticField: MAGNETIC_FIELD },
    ])
})

it('reports nothing before the first accelerometer sample', async () => {
    await startCompass()

    Magnetometer.emitSample(MAGNETIC_FIELD)

    expect(onReading).not.toHaveBeenCalled()
})

it.each([
    { trueHeading: 93, magHeading: 90, expected: 3 },
    { trueHeading: 2, magHeading: 358, expected: 4 },
    { trueHeading: 350, magHeading: 4, expected: -14 },
    { trueHeading: -10, magHeading: 4, expected: -14 },
    { trueHeading: -1, magHeading: 90, expected: null },
])(
    'derives declination $expected from true $trueHeading and magnetic $magHeading',
    async ({ expected, ...headings }) => {
        await startCompass()

        emitReading({ ...headings, accuracy: 3 })

        expect(onReading.mock.lastCall).toMatchObject([
            { declinationDegrees: expected },
        ])
    },
)

it.each([
    [1, false],
    [2, true],
])(
    'reports heading accuracy %i as isCalibrated %s',
    async (accuracy, isCalibrated) => {
        await startCompass()

        emitReading({ trueHeading: 90, magHeading: 90, accuracy })

        expect(onReading.mock.lastCall).toMatchObject([{ isCalibrated }])
    },
)

it('reports readings without a heading watch when location is denied', async () => {
    await startCompass(PermissionStatus.DENIED)

    emitReading()

    expect(watchHeadingAsync).not.toHaveBeenCalled()
    expect(onReading.mock.lastCall).toMatchObject([
        { declinationDegrees: null },
    ])
})

it('removes every subscription on unsubscribe', async () => {
    await startCompass()

    unsubscribe()
    await flushPromises()

    expect(
        Accelerometer.getListenerCount() + Magnetometer.getListenerCount(),
    ).toBe(0)
    expect(removeHeadingSubscription).toHaveBeenCalledTimes(1)
})
