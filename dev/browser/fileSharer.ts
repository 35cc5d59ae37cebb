import type { FileSharer } from '../../src/services/fileSharer'
import type { FileSystem } from '../../src/services/fileSystem'
import { downloadFile, getBaseName } from './blobs'

/** Downloads the file. */
export function createBrowserFileSharer(fileSystem: FileSystem): FileSharer {
    return {
        shareFile: async (path, mimeType) => {
            const bytes = await fileSystem.readBytes(path)
            const blob = new Blob([bytes.slice()], { type: mimeType })
            downloadFile(URL.createObjectURL(blob), getBaseName(path))
        },
    }
}
