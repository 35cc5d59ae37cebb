import type { LocationFix } from '../../src/domain/location'
import type { Markup } from '../../src/domain/markup'
import type { Photo } from '../../src/domain/photo'
import { getAllPhotos } from '../../src/domain/photoLibrary'
import { getStampedPath } from '../../src/domain/storagePaths'
import type { RenderJob } from '../../src/stores/renderJobStore'
import { capturePhoto } from '../../src/workflows/capture/capturePhoto'
import { runStartupMaintenance } from '../../src/workflows/startup'
import { buildFix } from '../builders/fixes'
import { buildLocation, buildPhoto } from '../builders/photos'
import { decodeFakeJpeg } from '../fakes/fakeJpeg'
import {
    createTestDependencies,
    type TestOptions,
} from '../harness/createTestDependencies'

export type Pipeline = Awaited<ReturnType<typeof createTestDependencies>>

export const FAKE_ADDRESS =
    'Bridge Street, Westminster, London SW1A 2JR, United Kingdom'

export const ARROW_MARKUP: Markup = {
    shapes: [
        {
            type: 'arrow',
            color: 'red',
            start: { x: 0, y: 0 },
            end: { x: 1, y: 1 },
        },
    ],
}

export function setFix(
    { dependencies }: Pipeline,
    overrides?: Partial<LocationFix>,
) {
    dependencies.liveReadingsStore.setState({ fix: buildFix(overrides) })
}

export function setOnline(
    { dependencies, services }: Pipeline,
    isOnline: boolean,
) {
    services.networkMonitor.stateStore.setState({ isOnline })
    dependencies.networkStore.setState({ isOnline })
}

/** Starts the workflows without React, runs start-up maintenance and supplies a fresh fix. */
export async function startPipeline(options?: TestOptions): Promise<Pipeline> {
    const pipeline = await createTestDependencies(options)
    await runStartupMaintenance(pipeline.dependencies)
    setFix(pipeline)
    return pipeline
}

export function restartPipeline({ services }: Pipeline): Promise<Pipeline> {
    return startPipeline({ services })
}

export function listPhotos({ dependencies }: Pipeline): Photo[] {
    return getAllPhotos(dependencies.photoStore.getState())
}

export function getStoredPhoto({ dependencies }: Pipeline, id: string): Photo {
    const photo = dependencies.photoStore.getPhoto(id)
    if (!photo) {
        throw new Error(`No record has id "${id}"`)
    }
    return photo
}

export function startCapture({ dependencies, services }: Pipeline) {
    return capturePhoto(dependencies, services.camera.takePicture)
}

export async function captureAndRender(
    pipeline: Pipeline,
    dynamicNote: string | null = null,
): Promise<Photo> {
    const capture = await startCapture(pipeline)
    await capture.completeCapture(dynamicNote)
    await capture.waitForRender()
    return getStoredPhoto(pipeline, capture.photo.id)
}

export async function captureOffline(
    pipeline: Pipeline,
    dynamicNote: string | null = null,
): Promise<Photo> {
    setOnline(pipeline, false)
    const photo = await captureAndRender(pipeline, dynamicNote)
    setOnline(pipeline, true)
    return photo
}

/** The current stamped file, whose `content` is `<original content> | stamp: <notes and address>`. */
export async function readStampedImage(pipeline: Pipeline, id: string) {
    const path = getStampedPath(getStoredPhoto(pipeline, id))
    return decodeFakeJpeg(await pipeline.services.fileSystem.readBytes(path))
}

/** Calls `onJob` for each render job before the fake host settles it. */
export function watchRenderJobs(
    { dependencies }: Pipeline,
    onJob: (job: RenderJob) => void,
) {
    return dependencies.renderJobStore.subscribe(({ job }) => {
        if (job) {
            onJob(job)
        }
    })
}

export function failRenderJobs(pipeline: Pipeline) {
    return watchRenderJobs(pipeline, (job) => {
        job.reject(new Error('Simulated render failure'))
    })
}

export function listStampedPaths({ services }: Pipeline): string[] {
    return services.fileSystem
        .listAllPaths()
        .filter((path) => path.startsWith('Photos/'))
}

/** Each photo has its own position, so none shares a request. */
export function startWithPendingPhotos(photoCount: number) {
    const photos = Array.from({ length: photoCount }, (_, index) =>
        buildPhoto({
            status: 'pending_sync',
            location: buildLocation({ lat: index }),
        }),
    )
    return startPipeline({ photos })
}

export function getScanState({ dependencies }: Pipeline) {
    return dependencies.syncScanStore.getState()
}
