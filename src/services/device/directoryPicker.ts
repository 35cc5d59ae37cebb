import { Directory, File } from 'expo-file-system'
import type { DirectoryPicker, ExternalDirectory } from '../directoryPicker'
import { listEntries } from './directoryEntries'
import { getDocumentUri } from './documentUri'
import { hasErrorCode } from './errorCode'

/** Android and iOS, respectively. */
const CANCELLATION_CODES = [
    'ERR_PICKER_CANCELLED',
    'ERR_FILE_PICKING_CANCELLED',
]

function wrapDirectory(
    directory: Directory,
    directoryName: string,
): ExternalDirectory {
    return {
        name: directoryName,
        listFiles: () =>
            listEntries(directory).flatMap(({ item, name }) =>
                item instanceof File ? [{ name, uri: item.uri }] : [],
            ),
        listDirectories: () =>
            listEntries(directory).flatMap(({ item, name }) =>
                item instanceof Directory ? [wrapDirectory(item, name)] : [],
            ),
        createDirectory: (name) =>
            wrapDirectory(directory.createDirectory(name), name),
        addFile: async (sourcePath) =>
            new File(getDocumentUri(sourcePath)).copy(directory),
    }
}

async function pickDirectory(): Promise<ExternalDirectory | null> {
    try {
        const directory = await Directory.pickDirectoryAsync()
        // Android prefixes a top-level directory with its volume, as in "primary:Backups".
        return wrapDirectory(
            directory,
            directory.name.replace(/^[\w-]+:(?=.)/, ''),
        )
    } catch (error) {
        if (hasErrorCode(error, CANCELLATION_CODES)) {
            return null
        }
        throw error
    }
}

export function createDeviceDirectoryPicker(): DirectoryPicker {
    return { pickDirectory }
}
