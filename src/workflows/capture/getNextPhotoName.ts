import type { CaptureSnapshot } from '../../domain/captureSnapshot'
import { expandFileNamePattern, getDirectoryName } from '../../domain/fileNames'
import type { Settings } from '../../domain/settings'
import type { PhotoName } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'
import { findUniqueFileName } from '../storage/uniqueFileName'
import { getNextSequenceNumber } from './sequenceNumbers'

/** The name that the next capture gets. Reserves nothing. */
export function getNextPhotoName(
    dependencies: Dependencies,
    settings: Settings,
    snapshot: CaptureSnapshot,
): PhotoName & { readonly sequenceNumber: number } {
    const directoryName = getDirectoryName(settings, snapshot.localDate)
    const sequenceNumber = getNextSequenceNumber(dependencies, directoryName)
    const fileName = findUniqueFileName(dependencies, {
        directoryName,
        fileName: expandFileNamePattern(
            settings.fileNamePattern,
            snapshot,
            sequenceNumber,
        ),
    })
    return { directoryName, fileName, sequenceNumber }
}
