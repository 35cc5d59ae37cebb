import type { Directory, File } from 'expo-file-system'

export interface DirectoryEntry {
    readonly name: string
    readonly item: Directory | File
}

const PATH_BASED_URI_PREFIXES = [
    'file:',
    'content://com.android.externalstorage.documents/',
]

export function listEntries(directory: Directory): DirectoryEntry[] {
    // `name` is parsed from the URI, which other document providers fill with an opaque id.
    // `info()` has the display names, in listing order, but also walks the whole subtree.
    const isPathBased = PATH_BASED_URI_PREFIXES.some((prefix) =>
        directory.uri.startsWith(prefix),
    )
    const displayNames = isPathBased ? undefined : directory.info().files

    return directory.list().map((item, index) => ({
        item,
        // iOS returns decomposed names, and the app compares names in NFC.
        name: (displayNames?.[index] ?? item.name).normalize('NFC'),
    }))
}
