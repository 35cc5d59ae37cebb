import { getLocalDateTime } from '../../src/domain/dateTime'
import type { Photo } from '../../src/domain/photo'
import { getMapImagePath, getOriginalPath } from '../../src/domain/storagePaths'
import { getTemplate } from '../../src/domain/templates'
import type { FileSystem } from '../../src/services/fileSystem'
import type { Dependencies } from '../../src/workflows/dependencies'
import { downloadAsset } from '../assetFiles'
import { loadMapImage } from '../maps/mapImages'
import { SCENES, type SceneId } from '../scenes/scenes'
import { buildSamplePhoto } from './buildSamplePhoto'
import { getLinkedSampleId, getScenePath } from './linkedSampleFiles'
import { getSampleSubject, SAMPLE_SITES } from './sampleSubjects'

export interface SampleLibraryOptions {
    readonly photoCount: number
    /**
     * How many of the newest photos get files of their own and are stamped by the app. Their ids are
     * `sample-1`, `sample-2` and so on. The others (`linked-<n>`) share unstamped files.
     */
    readonly stampedCount?: number
    /** Record fields to replace, newest photo first. */
    readonly overrides?: readonly Partial<Photo>[]
}

const DEFAULT_STAMPED_COUNT = 12

interface SceneFile {
    readonly path: string
    readonly byteCount: number
    readonly sha256: string
}

async function storeSceneFile(
    fileSystem: FileSystem,
    sceneId: SceneId,
): Promise<SceneFile> {
    const path = getScenePath(sceneId)
    if (!fileSystem.hasFile(path)) {
        const uri = await downloadAsset(SCENES[sceneId].assetId)
        await fileSystem.copyExternalFile(uri, path)
    }
    const sha256 = await fileSystem.hashFile(path)
    return { path, sha256, byteCount: fileSystem.getFileSize(path) }
}

/** Stores the original and the map, and returns the record in the state that precedes its first render. */
async function prepareForRender(
    fileSystem: FileSystem,
    photo: Photo,
    scenePath: string,
): Promise<Photo> {
    const template = getTemplate(photo.templateId)
    const mapImagePath =
        photo.address === null ? null : getMapImagePath(photo.id)
    const { date, time } = getLocalDateTime(
        photo.capturedAt,
        photo.utcOffsetMinutes,
    )

    await fileSystem.copyFile(scenePath, getOriginalPath(photo.id))
    if (mapImagePath !== null) {
        const mapImage = await loadMapImage(template.mapImageOptions.mapStyle)
        await fileSystem.writeFile(mapImagePath, mapImage)
    }
    return {
        ...photo,
        mapImagePath,
        fileName: `${date}_${time.replaceAll(':', '-')}`,
        templateLayout: template.defaultLayout,
        renderedRevision: 0,
        stampedByteCount: 0,
        versions: [],
    }
}

async function addSampleProjects({
    projectStore,
}: Dependencies): Promise<void> {
    const { projects } = projectStore.getState()
    const missingProjects = SAMPLE_SITES.filter(({ projectName }) =>
        projects.every(({ name }) => name !== projectName),
    ).map(({ projectName }) => ({ name: projectName, isArchived: false }))
    await projectStore.updateState({
        projects: [...projects, ...missingProjects],
    })
}

/** Adds the samples that the library lacks. `resumeRendering` then stamps those that need it. */
export async function loadSampleLibrary(
    dependencies: Dependencies,
    {
        photoCount,
        stampedCount = DEFAULT_STAMPED_COUNT,
        overrides = [],
    }: SampleLibraryOptions,
): Promise<void> {
    const { fileSystem, photoStore } = dependencies
    const sceneFiles: Partial<Record<SceneId, SceneFile>> = {}
    const photos: Photo[] = []
    const now = new Date()
    await photoStore.waitForAllShards()

    for (let sampleNumber = photoCount; sampleNumber >= 1; sampleNumber -= 1) {
        const stampedId = `sample-${sampleNumber}`
        const linkedId = getLinkedSampleId(sampleNumber)
        if (photoStore.getPhoto(stampedId) ?? photoStore.getPhoto(linkedId)) {
            continue
        }
        const isLinked = sampleNumber > stampedCount
        const { sceneId } = getSampleSubject(sampleNumber)
        sceneFiles[sceneId] ??= await storeSceneFile(fileSystem, sceneId)
        const { path, sha256, byteCount } = sceneFiles[sceneId]
        const photoOverrides = overrides[sampleNumber - 1]
        const photo: Photo = {
            ...buildSamplePhoto(
                isLinked ? linkedId : stampedId,
                sampleNumber,
                now,
            ),
            originalByteCount: byteCount,
            originalSha256: sha256,
            stampedByteCount: byteCount,
            versions: [{ revision: 1, sha256 }],
            ...photoOverrides,
        }
        photos.push(
            isLinked
                ? photo
                : {
                      ...(await prepareForRender(fileSystem, photo, path)),
                      ...photoOverrides,
                  },
        )
    }

    await addSampleProjects(dependencies)
    await photoStore.addPhotos(photos)
}
