import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { getCaptureSnapshot } from '../capture/getCaptureSnapshot'
import { watchBearing } from './watchBearing'

async function startWatch() {
    const { dependencies, services } = await createTestDependencies()
    jest.useFakeTimers()
    services.compassSource.stateStore.setState({ bearingDegrees: 90 })
    return {
        dependencies,
        compassStore: services.compassSource.stateStore,
        stopWatch: watchBearing(dependencies, 'back'),
        getStampedBearing: () =>
            getCaptureSnapshot(dependencies, new Date()).bearing,
    }
}

afterEach(() => {
    jest.useRealTimers()
})

describe('watchBearing', () => {
    it('publishes the bearing for the next capture', async () => {
        const { getStampedBearing } = await startWatch()

        expect(getStampedBearing()).toEqual({ degrees: 90, reference: 'true' })
    })

    it('clears the bearing 1,500 ms after the last reading', async () => {
        const { compassStore, getStampedBearing } = await startWatch()

        compassStore.setState({ bearingDegrees: null })
        jest.advanceTimersByTime(1500)

        expect(getStampedBearing()).toBeNull()
    })

    it('clears the bearing when the watch stops', async () => {
        const { stopWatch, getStampedBearing } = await startWatch()

        stopWatch()

        expect(getStampedBearing()).toBeNull()
    })

    it('notifies no subscriber while the whole degree is unchanged', async () => {
        const { dependencies, compassStore } = await startWatch()
        const listener = jest.fn()
        dependencies.liveReadingsStore.subscribe(listener)

        compassStore.setState({ bearingDegrees: 90.3 })

        expect(listener).not.toHaveBeenCalled()
    })
})
