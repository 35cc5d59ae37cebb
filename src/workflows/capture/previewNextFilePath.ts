import type { Settings } from '../../domain/settings'
import type { Dependencies } from '../dependencies'
import { getCaptureSnapshot } from './getCaptureSnapshot'
import { getNextPhotoName } from './getNextPhotoName'

/** The path, such as `Bridge/Bridge_13.jpg`, of a photo taken now with `settings`. */
export function previewNextFilePath(
    dependencies: Dependencies,
    settings: Settings,
): string {
    const { directoryName, fileName } = getNextPhotoName(
        dependencies,
        settings,
        getCaptureSnapshot(dependencies, new Date(), settings),
    )
    return `${directoryName}/${fileName}.jpg`
}
