import type { Settings } from '../../domain/settings'
import { getPhotoDisplayPath } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'
import { getCaptureSnapshot } from './getCaptureSnapshot'
import { getNextPhotoName } from './getNextPhotoName'

/** The path, such as `Bridge/Bridge_13.jpg`, of a photo taken now with `settings`. */
export function previewNextFilePath(
    dependencies: Dependencies,
    settings: Settings,
): string {
    const snapshot = getCaptureSnapshot(dependencies, new Date(), settings)
    return getPhotoDisplayPath(
        getNextPhotoName(dependencies, settings, snapshot),
    )
}
