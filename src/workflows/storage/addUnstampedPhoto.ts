import { createPhotoRecord } from '../../domain/newPhoto'
import type { Photo, PixelSize } from '../../domain/photo'
import type { ImportedFields } from '../../domain/photoImport'
import { DEFAULT_TEMPLATE_ID } from '../../domain/settings'
import { getStampedPath, type PhotoName } from '../../domain/storagePaths'
import { getTemplate } from '../../domain/templates'
import type { Dependencies } from '../dependencies'
import { getStampSettings } from '../settings/getStampSettings'
import { runFileTransaction } from './fileTransaction'
import { createThumbnail, storeThumbnail } from './photoFiles'

interface UnstampedImage {
    readonly identity: Pick<Photo, 'id' | 'projectName'> & PhotoName
    readonly metadata: ImportedFields
    readonly sourcePath: string
    /** May be transposed relative to the upright image. */
    readonly size: PixelSize
}

function matchOrientation(size: PixelSize, upright: PixelSize): PixelSize {
    const longSide = Math.max(size.width, size.height)
    const shortSide = Math.min(size.width, size.height)
    return upright.width >= upright.height
        ? { width: longSide, height: shortSide }
        : { width: shortSide, height: longSide }
}

function createImportedRecord(
    dependencies: Dependencies,
    { identity, metadata }: UnstampedImage,
    size: PixelSize,
): Photo {
    const stampSettings = getStampSettings(dependencies, {
        ...dependencies.settingsStore.getState(),
        showDate: true,
        showTime: true,
        showMap: false,
        showWeather: false,
    })
    return createPhotoRecord(
        { ...identity, source: 'imported' },
        {
            ...metadata,
            bearing: null,
            address: null,
            mapImagePath: null,
            weather: null,
            permanentNote: '',
            dynamicNote: '',
            templateId: DEFAULT_TEMPLATE_ID,
            templateLayout: getTemplate(DEFAULT_TEMPLATE_ID).defaultLayout,
            stampSettings,
            stampedProjectName: null,
            logoPath: null,
            edits: [],
        },
        size,
    )
}

/** Adds a JPEG that the app will never stamp, moving it to its name. Call it from a `photoQueue` task. */
export async function addUnstampedPhoto(
    dependencies: Dependencies,
    image: UnstampedImage,
): Promise<Photo> {
    const { fileSystem, photoStore } = dependencies
    const { sourcePath } = image
    const thumbnail = await createThumbnail(dependencies, sourcePath)
    const sha256 = await fileSystem.hashFile(sourcePath)
    const size = matchOrientation(image.size, thumbnail)
    const photo: Photo = {
        ...createImportedRecord(dependencies, image, size),
        renderedRevision: 1,
        stampedByteCount: fileSystem.getFileSize(sourcePath),
        versions: [{ revision: 1, sha256 }],
    }

    await runFileTransaction(dependencies, photo, async () => {
        await storeThumbnail(fileSystem, thumbnail, photo)
        if (sourcePath !== getStampedPath(photo)) {
            await fileSystem.moveFile(sourcePath, getStampedPath(photo))
        }
        await photoStore.addPhotos([photo])
    })
    return photo
}
