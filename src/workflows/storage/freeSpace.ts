import type { FileSystem } from '../../services/fileSystem'

export class InsufficientStorageError extends Error {
    constructor(readonly requiredBytes: number) {
        super(`availableBytes must be at least ${requiredBytes}`)
        this.name = 'InsufficientStorageError'
    }
}

/** True also when the platform does not report its free space. */
export function hasFreeSpace(
    fileSystem: FileSystem,
    requiredBytes: number,
): boolean {
    return (fileSystem.getAvailableBytes() ?? Infinity) >= requiredBytes
}
