import type {
    ExternalDirectory,
    ExternalFile,
} from '../../services/directoryPicker'

/** An external directory that lists its content at most once, because Android queries each entry separately. */
export interface ExternalTree {
    readonly getFiles: () => Map<string, ExternalFile>
    readonly getSubtrees: () => Map<string, ExternalTree>
    readonly ensureSubtree: (name: string) => ExternalTree
    /** Does not update the result of `getFiles`. */
    readonly addFile: (sourcePath: string) => Promise<void>
}

export function createExternalTree(directory: ExternalDirectory): ExternalTree {
    let files: Map<string, ExternalFile> | undefined
    let subtrees: Map<string, ExternalTree> | undefined

    // Apple file systems can list a name in another normalization form than it was created with.
    function getFiles(): Map<string, ExternalFile> {
        files ??= new Map(
            directory
                .listFiles()
                .map((file) => [file.name.normalize('NFC'), file]),
        )
        return files
    }

    function getSubtrees(): Map<string, ExternalTree> {
        subtrees ??= new Map(
            directory
                .listDirectories()
                .map((child) => [
                    child.name.normalize('NFC'),
                    createExternalTree(child),
                ]),
        )
        return subtrees
    }

    function ensureSubtree(name: string): ExternalTree {
        const key = name.normalize('NFC')
        const subtree =
            getSubtrees().get(key) ??
            createExternalTree(directory.createDirectory(name))
        getSubtrees().set(key, subtree)
        return subtree
    }

    return { getFiles, getSubtrees, ensureSubtree, addFile: directory.addFile }
}

/** Resolves `path` through directory listings only, so no path can lead outside `tree`. */
export function findExternalFile(
    tree: ExternalTree,
    path: string,
): ExternalFile | undefined {
    const [name = '', ...remainingSegments] = path.normalize('NFC').split('/')
    if (remainingSegments.length === 0) {
        return tree.getFiles().get(name)
    }
    const subtree = tree.getSubtrees().get(name)
    return subtree && findExternalFile(subtree, remainingSegments.join('/'))
}
