import {
    captureAndRender,
    captureOffline,
    FAKE_ADDRESS,
    getStoredPhoto,
    listPhotos,
    listStampedPaths,
    readStampedImage,
    setFix,
    startCapture,
    startPipeline,
} from '../../../test/actions/pipelineActions'
import { TEST_TIMESTAMP } from '../../../test/builders/photos'
import { NO_PROVIDERS } from '../../../test/fakes/createFakeServices'
import { getWeather } from '../providers/getWeather'
import { InsufficientStorageError } from '../storage/freeSpace'

const STALLED_MAP = {
    mapImageSource: {
        fetchMapImage: () => new Promise<never>(() => undefined),
    },
}

beforeEach(() => {
    jest.useFakeTimers({
        now: new Date(TEST_TIMESTAMP),
        doNotFake: ['queueMicrotask'],
    })
})

describe('the values of a capture', () => {
    it('are stamped with the note and the address', async () => {
        const pipeline = await startPipeline({
            settings: { permanentNote: 'Site A' },
        })

        const { id } = await captureAndRender(pipeline, 'Pump 3')

        expect((await readStampedImage(pipeline, id)).content).toBe(
            `picture 1 | stamp: Site A, Pump 3, ${FAKE_ADDRESS}`,
        )
    })

    it('are those of the shutter when the note is confirmed later elsewhere', async () => {
        const pipeline = await startPipeline()
        const capture = await startCapture(pipeline)
        await jest.advanceTimersByTimeAsync(120_000)
        setFix(pipeline, { lat: 12.5, lon: 77.5 })

        await capture.completeCapture('Pump 3')
        await capture.waitForRender()

        expect(listPhotos(pipeline)).toMatchObject([
            {
                capturedAt: TEST_TIMESTAMP,
                location: { lat: 51.5007, lon: -0.1246 },
            },
        ])
    })

    it('include the local date in the time zone of the device', async () => {
        jest.setSystemTime(new Date('2027-03-02T19:00Z'))
        jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330)

        const photo = await captureAndRender(await startPipeline())

        expect(photo).toMatchObject({
            utcOffsetMinutes: 330,
            localDate: '2027-03-03',
            fileName: '2027-03-03_00-30-00_1',
        })
    })

    it('include no location from a stale fix', async () => {
        const pipeline = await startPipeline()
        jest.advanceTimersByTime(30_001)

        expect(await captureAndRender(pipeline)).toMatchObject({
            location: null,
            status: 'stamped',
        })
    })

    it('include the selected saved note when the note sheet is skipped', async () => {
        const pipeline = await startPipeline()
        await pipeline.dependencies.noteStore.updateState({
            notes: [
                {
                    id: 'note',
                    text: 'Crack',
                    order: 0,
                    createdAt: TEST_TIMESTAMP,
                },
            ],
            selectedNoteId: 'note',
        })

        expect((await captureAndRender(pipeline, null)).dynamicNote).toBe(
            'Crack',
        )
    })

    it('omit the map, address and weather offline', async () => {
        const pipeline = await startPipeline()
        const weather = await getWeather(pipeline.dependencies, {
            lat: 51.5007,
            lon: -0.1246,
        })
        pipeline.dependencies.liveReadingsStore.setState({ weather })

        expect(await captureOffline(pipeline, 'Pump 3')).toMatchObject({
            status: 'pending_sync',
            location: { lat: 51.5007 },
            dynamicNote: 'Pump 3',
            address: null,
            mapImagePath: null,
            weather: null,
        })
    })
})

describe('storing a capture', () => {
    it('stores 30 captures in a row while the map request never settles', async () => {
        const pipeline = await startPipeline({ overrides: STALLED_MAP })

        for (let index = 0; index < 30; index += 1) {
            await (await startCapture(pipeline)).completeCapture(null)
        }

        const { hasFile } = pipeline.services.fileSystem
        expect(
            listPhotos(pipeline).filter(({ originalPath }) =>
                hasFile(originalPath ?? ''),
            ),
        ).toHaveLength(30)
    })

    it('keeps the fix in the record when the location is hidden', async () => {
        const pipeline = await startPipeline({
            settings: { showLocation: false },
        })

        expect((await captureAndRender(pipeline)).location).toMatchObject({
            lat: 51.5007,
        })
    })

    it('is refused under 50 MB of free space', async () => {
        const pipeline = await startPipeline()
        pipeline.services.fileSystem.disk.availableBytes = 49_999_999

        await expect(startCapture(pipeline)).rejects.toThrow(
            InsufficientStorageError,
        )
    })

    it.each([50_000_000, null])(
        'succeeds with availableBytes %s',
        async (availableBytes) => {
            const pipeline = await startPipeline()
            pipeline.services.fileSystem.disk.availableBytes = availableBytes

            await captureAndRender(pipeline)

            expect(listStampedPaths(pipeline)).toHaveLength(1)
        },
    )

    it('schedules the auto-reminder before the note is confirmed', async () => {
        const pipeline = await startPipeline({
            settings: { autoReminderOn: true, autoReminderDelayMin: 1 },
        })

        const { photo } = await startCapture(pipeline)
        await jest.advanceTimersByTimeAsync(0)

        expect(
            pipeline.services.reminderScheduler.stateStore.getState().scheduled,
        ).toMatchObject([
            { photoId: photo.id, fireAt: '2027-01-08T14:33:07.000Z' },
        ])
    })

    it('accepts the note again after its write failed', async () => {
        const pipeline = await startPipeline({ overrides: NO_PROVIDERS })
        const capture = await startCapture(pipeline)
        jest.spyOn(
            pipeline.services.keyValueStorage,
            'setItem',
        ).mockRejectedValueOnce(new Error('ENOSPC'))
        await expect(capture.completeCapture('Pump 3')).rejects.toThrow(
            'ENOSPC',
        )

        await capture.completeCapture('Pump 3')

        expect(getStoredPhoto(pipeline, capture.photo.id)).toMatchObject({
            dynamicNote: 'Pump 3',
            edits: [],
        })
    })
})
