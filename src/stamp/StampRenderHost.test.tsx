import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AppState, PixelRatio, type AppStateStatus } from 'react-native'
import { buildCompletePhoto } from '../../test/builders/completePhoto'
import { createFakeServices } from '../../test/fakes/createFakeServices'
import { DependenciesContext } from '../context/DependenciesContext'
import { createDependencies } from '../workflows/dependencies'
import { StampRenderHost } from './StampRenderHost'

const HIDDEN = { includeHiddenElements: true }

async function advanceTimers(durationMs: number) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Starts a job with an original, a map and a logo. `onSettle` receives its URI or its error. */
async function startJob(
    captureView = () => Promise.resolve('file:///stamp.jpg'),
) {
    const dependencies = createDependencies({
        ...createFakeServices(),
        viewCapturer: { captureView },
    })
    const onSettle = jest.fn()
    dependencies.renderJobStore
        .requestStampImage({
            photo: buildCompletePhoto({
                id: 'a',
                originalPath: 'original.jpg',
            }),
            size: { width: 3024, height: 4032 },
            markup: null,
            t: dependencies.i18n.getFixedT('en'),
        })
        .then(onSettle, onSettle)
    await render(
        <DependenciesContext value={dependencies}>
            <StampRenderHost />
        </DependenciesContext>,
    )
    await advanceTimers(0)
    return onSettle
}

async function dispatchLayout() {
    await fireEvent(screen.getByTestId('stamp-render-host', HIDDEN), 'layout')
}

async function dispatchImageEvents(
    eventName: 'load' | 'error',
    fileNames: string[],
) {
    for (const image of screen.getAllByTestId('stamp-image', HIDDEN)) {
        const { uri } = image.props.source as { uri: string }
        if (fileNames.some((fileName) => uri.endsWith(fileName))) {
            await fireEvent(image, eventName)
        }
    }
    await advanceTimers(100)
}

async function setAppState(status: AppStateStatus) {
    const listener = jest.spyOn(AppState, 'addEventListener').mock.lastCall?.[1]
    AppState.currentState = status
    await act(() => {
        listener?.(status)
    })
}

const IMAGE_FILE_NAMES = ['original.jpg', 'map.png', 'logo.png']

describe('StampRenderHost', () => {
    beforeEach(() => {
        jest.useFakeTimers()
        AppState.currentState = 'active'
    })

    it('lays the photo out at one physical pixel per image pixel', async () => {
        await startJob()

        expect(screen.getByTestId('stamp-render-host', HIDDEN)).toHaveStyle({
            width: 3024 / PixelRatio.get(),
            height: 4032 / PixelRatio.get(),
        })
    })

    it('resolves with the capture after the layout and all images', async () => {
        const onSettle = await startJob()

        await dispatchLayout()
        await dispatchImageEvents('load', IMAGE_FILE_NAMES)

        expect(onSettle).toHaveBeenCalledWith('file:///stamp.jpg')
    })

    it('does not capture before the layout', async () => {
        const onSettle = await startJob()

        await dispatchImageEvents('load', IMAGE_FILE_NAMES)

        expect(onSettle).not.toHaveBeenCalled()
    })

    it.each(IMAGE_FILE_NAMES)(
        'does not capture while %s is loading',
        async (pendingName) => {
            const onSettle = await startJob()

            await dispatchLayout()
            await dispatchImageEvents(
                'load',
                IMAGE_FILE_NAMES.filter((fileName) => fileName !== pendingName),
            )

            expect(onSettle).not.toHaveBeenCalled()
        },
    )

    it.each(IMAGE_FILE_NAMES)(
        'rejects when %s fails to load',
        async (fileName) => {
            const onSettle = await startJob()

            await dispatchImageEvents('error', [fileName])

            expect(onSettle).toHaveBeenCalledWith(
                new Error(`Image ${fileName} failed to load`),
            )
        },
    )

    it('completes a job after the app was in the background for longer than the timeout', async () => {
        const onSettle = await startJob()

        await setAppState('background')
        await advanceTimers(60_000)
        await setAppState('active')
        await dispatchLayout()
        await dispatchImageEvents('load', IMAGE_FILE_NAMES)

        expect(onSettle).toHaveBeenCalledWith('file:///stamp.jpg')
    })

    it('ignores a capture that settles in the background', async () => {
        const captureView = jest.fn(
            () =>
                new Promise<string>((resolve) =>
                    setTimeout(resolve, 5000, 'file:///blank.jpg'),
                ),
        )
        const onSettle = await startJob(captureView)
        await dispatchLayout()
        await dispatchImageEvents('load', IMAGE_FILE_NAMES)

        await setAppState('background')
        await advanceTimers(5000)

        expect(captureView).toHaveBeenCalledTimes(1)
        expect(onSettle).not.toHaveBeenCalled()
    })

    it('rejects after the timeout', async () => {
        const onSettle = await startJob()

        await advanceTimers(30_000)

        expect(onSettle).toHaveBeenCalledWith(
            new Error('Rendering photo a exceeded the timeout of 30000 ms'),
        )
    })
})
