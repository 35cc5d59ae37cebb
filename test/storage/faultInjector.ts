import type { FileSystem } from '../../src/services/fileSystem'
import type { KeyValueStorage } from '../../src/services/keyValueStorage'
import type { FakeServices } from '../fakes/createFakeServices'

/**
 * `kill`: the operation and all later ones have no effect. `full disk`: the operation fails, as do all
 * later ones that need space. `transient error`: only the operation fails.
 */
export const FAULT_KINDS = ['kill', 'full disk', 'transient error'] as const

export type FaultKind = (typeof FAULT_KINDS)[number]

/** Wraps the file system and the key-value storage. An interrupted write or copy leaves a partial file. */
export function createFaultInjector(
    { fileSystem, keyValueStorage }: FakeServices,
    kind: FaultKind,
) {
    let remainingCount = Infinity
    let reportKill: () => void
    const kill = new Promise<void>((resolve) => {
        reportKill = resolve
    })

    /** Counts one operation and returns whether it must fail. */
    function consumeOperation(needsSpace: boolean) {
        remainingCount -= 1
        const isPersistent =
            kind === 'kill' || (kind === 'full disk' && needsSpace)
        const hasFault =
            remainingCount === -1 || (remainingCount < -1 && isPersistent)
        if (hasFault && kind === 'kill') {
            reportKill()
        }
        return hasFault
    }

    function wrapSyncOperation(operation: (path: string) => void) {
        return (path: string) => {
            if (consumeOperation(false)) {
                throw new Error(`Injected ${kind} at path "${path}"`)
            }
            operation(path)
        }
    }

    function wrapAsyncOperation<Parameters extends unknown[], Result>(
        operation: (...parameters: Parameters) => Promise<Result>,
        writePartialFile?: NoInfer<
            (...parameters: Parameters) => Promise<void>
        >,
    ) {
        return async (...parameters: Parameters): Promise<Result> => {
            if (!consumeOperation(writePartialFile !== undefined)) {
                return operation(...parameters)
            }
            if (remainingCount === -1 || kind === 'full disk') {
                await writePartialFile?.(...parameters)
            }
            if (kind === 'kill') {
                return new Promise<never>(() => undefined)
            }
            throw new Error(`Injected ${kind}`)
        }
    }

    const writeFragment = (path: string) => fileSystem.writeFile(path, '{"vers')
    const overrides: {
        fileSystem: FileSystem
        keyValueStorage: KeyValueStorage
    } = {
        fileSystem: {
            ...fileSystem,
            readBytes: wrapAsyncOperation(fileSystem.readBytes),
            readText: wrapAsyncOperation(fileSystem.readText),
            hashFile: wrapAsyncOperation(fileSystem.hashFile),
            moveFile: wrapAsyncOperation(fileSystem.moveFile),
            moveExternalFile: wrapAsyncOperation(fileSystem.moveExternalFile),
            writeFile: wrapAsyncOperation(fileSystem.writeFile, writeFragment),
            copyFile: wrapAsyncOperation(fileSystem.copyFile, (_, path) =>
                writeFragment(path),
            ),
            deleteFile: wrapSyncOperation(fileSystem.deleteFile),
        },
        keyValueStorage: {
            ...keyValueStorage,
            // A write is atomic per key.
            setItem: wrapAsyncOperation(keyValueStorage.setItem, () =>
                Promise.resolve(),
            ),
        },
    }

    /** Runs `runWorkflow` with a fault at `operationIndex`. Resolves with false if it has fewer operations. */
    async function runWithFault(
        operationIndex: number,
        runWorkflow: () => Promise<unknown>,
    ) {
        remainingCount = operationIndex
        await Promise.race([kill, runWorkflow().catch(() => null)])
        // Lets the partial write and any concurrent operation settle.
        await new Promise(setImmediate)
        return remainingCount < 0
    }

    return { overrides, runWithFault }
}
