import type { Photo } from '../../src/domain/photo'
import type { Settings } from '../../src/domain/settings'
import type { Services } from '../../src/services/services'
import {
    createDependencies,
    type Dependencies,
} from '../../src/workflows/dependencies'
import { loadAppState } from '../../src/workflows/startup'
import {
    createFakeServices,
    type FakeServices,
} from '../fakes/createFakeServices'
import type { FakeFileSystem } from '../fakes/fakeFileSystem'
import { addFakeImage } from '../fakes/fakeImageResizer'
import { decodeFakeJpeg } from '../fakes/fakeJpeg'
import { seedPhotos } from './seedPhotos'

export interface TestOptions {
    /** The services of an earlier run, to restart on the same data. */
    readonly services?: FakeServices
    /** For example `NO_PROVIDERS`, or a file system that injects faults. */
    readonly overrides?: Partial<Services>
    readonly settings?: Partial<Settings>
    readonly photos?: readonly Photo[]
}

/** Replaces `StampRenderHost`. The content of its output is `<original content> | stamp: <notes and address>`. */
function attachFakeRenderHost(
    { renderJobStore }: Dependencies,
    fileSystem: FakeFileSystem,
) {
    renderJobStore.subscribe(({ job }, { job: previousJob }) => {
        if (!job || job === previousJob) {
            return
        }
        const { originalPath, permanentNote, dynamicNote, address } = job.photo
        const stampText = [permanentNote, dynamicNote, address]
            .filter(Boolean)
            .join(', ')
        fileSystem
            .readBytes(originalPath ?? '')
            .then((bytes) => {
                const content = `${decodeFakeJpeg(bytes).content} | stamp: ${stampText}`
                job.resolve(
                    addFakeImage(fileSystem, { ...job.size, content }).uri,
                )
            })
            .catch(job.reject)
    })
}

/** Starts the app's stores on in-memory fakes, without React. */
export async function createTestDependencies({
    services = createFakeServices(),
    overrides,
    settings,
    photos,
}: TestOptions = {}) {
    const dependencies = createDependencies({ ...services, ...overrides })
    attachFakeRenderHost(dependencies, services.fileSystem)
    await loadAppState(dependencies)

    if (settings) {
        await dependencies.settingsStore.updateState(settings)
    }
    if (photos) {
        await seedPhotos(dependencies, photos)
    }
    return { dependencies, services }
}
