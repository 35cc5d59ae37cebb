import { getCurrentSha256 } from '../../src/domain/integrity'
import type { Photo } from '../../src/domain/photo'
import type { Settings } from '../../src/domain/settings'
import {
    getStampedPath,
    getThumbnailPath,
    JOURNAL_DIRECTORY,
    ORIGINALS_DIRECTORY,
} from '../../src/domain/storagePaths'
import { deletePhotos } from '../../src/workflows/library/deletePhotos'
import { editPhotoNote } from '../../src/workflows/library/editPhotoNote'
import { movePhotosToProject } from '../../src/workflows/library/movePhotosToProject'
import { purgePhotos } from '../../src/workflows/library/purgePhotos'
import { restorePhotos } from '../../src/workflows/library/restorePhotos'
import { saveMarkup } from '../../src/workflows/library/saveMarkup'
import { runSyncScan } from '../../src/workflows/sync/runSyncScan'
import {
    ARROW_MARKUP,
    captureAndRender,
    captureOffline,
    listPhotos,
    readStampedImage,
    restartPipeline,
    startPipeline,
    type Pipeline,
} from '../actions/pipelineActions'
import { createFakeServices } from '../fakes/createFakeServices'
import {
    createFaultInjector,
    FAULT_KINDS,
    type FaultKind,
} from './faultInjector'

interface Scenario {
    readonly name: string
    readonly settings?: Partial<Settings>
    readonly createPhoto?: (pipeline: Pipeline) => Promise<Photo>
    readonly runWorkflow: (pipeline: Pipeline, id: string) => Promise<unknown>
}

async function createDeletedPhoto(pipeline: Pipeline) {
    const photo = await captureAndRender(pipeline)
    await deletePhotos(pipeline.dependencies, [photo.id])
    return photo
}

const SCAN: Scenario = {
    name: 'scan',
    createPhoto: captureOffline,
    runWorkflow: ({ dependencies }) => runSyncScan(dependencies),
}

const SCENARIOS: Scenario[] = [
    {
        name: 'capture',
        runWorkflow: (pipeline) => captureAndRender(pipeline, 'Pump 3'),
    },
    SCAN,
    {
        ...SCAN,
        name: 'scan without keepOriginal',
        settings: { keepOriginal: false },
    },
    {
        name: 'note edit',
        createPhoto: captureAndRender,
        runWorkflow: ({ dependencies }, id) =>
            editPhotoNote(dependencies, id, 'Pump 4'),
    },
    {
        name: 'markup',
        createPhoto: captureAndRender,
        runWorkflow: ({ dependencies }, id) =>
            saveMarkup(dependencies, id, ARROW_MARKUP),
    },
    {
        name: 'move',
        settings: { directoryRule: 'project', projectName: 'Bridge' },
        createPhoto: captureAndRender,
        runWorkflow: ({ dependencies }, id) =>
            movePhotosToProject(dependencies, [id], 'Tower'),
    },
    {
        name: 'delete',
        createPhoto: captureAndRender,
        runWorkflow: ({ dependencies }, id) => deletePhotos(dependencies, [id]),
    },
    {
        name: 'restore',
        createPhoto: createDeletedPhoto,
        runWorkflow: ({ dependencies }, id) =>
            restorePhotos(dependencies, [id]),
    },
]

/** Runs `scenario` once per file or storage operation, with a fault at that operation. */
async function listInterruptedRuns(scenario: Scenario, kind: FaultKind) {
    const pipelines: Pipeline[] = []
    for (;;) {
        const services = createFakeServices()
        const { overrides, runWithFault } = createFaultInjector(services, kind)
        const pipeline = await startPipeline({
            services,
            overrides,
            settings: scenario.settings,
        })
        const id = (await scenario.createPhoto?.(pipeline))?.id ?? ''
        if (
            !(await runWithFault(pipelines.length, () =>
                scenario.runWorkflow(pipeline, id),
            ))
        ) {
            return pipelines
        }
        pipelines.push(pipeline)
    }
}

/** Omits the captures that were interrupted before their original reached storage. */
async function listRunsWithStoredPhoto(scenario: Scenario, kind: FaultKind) {
    return (await listInterruptedRuns(scenario, kind)).filter(
        ({ services }) =>
            scenario.createPhoto !== undefined ||
            services.fileSystem.listFileNames(ORIGINALS_DIRECTORY).length > 0,
    )
}

async function inspectLibrary(pipeline: Pipeline) {
    const { fileSystem, logger } = pipeline.services
    const photos = listPhotos(pipeline)
    const recordedPaths = photos
        .flatMap((photo) => [
            photo.originalPath,
            getStampedPath(photo),
            getThumbnailPath(photo),
            photo.mapImagePath,
        ])
        .filter((path) => path !== null)

    async function inspectPhoto(photo: Photo) {
        const stampText = [photo.dynamicNote, photo.address]
            .filter(Boolean)
            .join(', ')
        const { content } = await readStampedImage(pipeline, photo.id)
        const sha256 = await fileSystem.hashFile(getStampedPath(photo))
        return {
            isStampedOnceFromRecord:
                content === `picture 1 | stamp: ${stampText}`,
            hasRecordedHash: sha256 === getCurrentSha256(photo),
        }
    }

    return {
        photos: await Promise.all(photos.map(inspectPhoto)),
        missingPaths: recordedPaths.filter((path) => !fileSystem.hasFile(path)),
        unrecordedImagePaths: fileSystem
            .listAllPaths()
            .filter(
                (path) =>
                    path.endsWith('.jpg') && !recordedPaths.includes(path),
            ),
        journalEntries: fileSystem.listFileNames(JOURNAL_DIRECTORY),
        recoveryErrors: logger.errors,
    }
}

async function inspectAfterRestart(pipeline: Pipeline) {
    pipeline.services.logger.errors.length = 0
    return inspectLibrary(await restartPipeline(pipeline))
}

const INTACT_LIBRARY = {
    photos: [{ isStampedOnceFromRecord: true, hasRecordedHash: true }],
    missingPaths: [],
    unrecordedImagePaths: [],
    journalEntries: [],
    recoveryErrors: [],
}

describe.each(FAULT_KINDS)(
    'a %s at each file and storage operation',
    (kind) => {
        it.each(SCENARIOS)(
            'of $name leaves exactly one intact photo after a restart',
            async (scenario) => {
                expect.hasAssertions()

                for (const pipeline of await listRunsWithStoredPhoto(
                    scenario,
                    kind,
                )) {
                    expect(await inspectAfterRestart(pipeline)).toEqual(
                        INTACT_LIBRARY,
                    )
                }
            },
        )

        it('of purge leaves no file once the purge is repeated', async () => {
            expect.hasAssertions()
            const runs = await listInterruptedRuns(
                {
                    name: 'purge',
                    createPhoto: createDeletedPhoto,
                    runWorkflow: ({ dependencies }, id) =>
                        purgePhotos(dependencies, [id]),
                },
                kind,
            )

            for (const interrupted of runs) {
                const pipeline = await restartPipeline(interrupted)
                await purgePhotos(
                    pipeline.dependencies,
                    listPhotos(pipeline).map(({ id }) => id),
                )

                expect(pipeline.services.fileSystem.listAllPaths()).toEqual([])
            }
        })
    },
)

describe('a kill at each operation that also erases the database', () => {
    it.each(SCENARIOS)(
        'during $name leaves exactly one intact photo after a restart',
        async (scenario) => {
            expect.hasAssertions()

            for (const pipeline of await listRunsWithStoredPhoto(
                scenario,
                'kill',
            )) {
                pipeline.services.keyValueStorage.values.clear()

                expect(await inspectAfterRestart(pipeline)).toEqual(
                    INTACT_LIBRARY,
                )
            }
        },
    )
})
