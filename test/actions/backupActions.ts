import type { TaskControls } from '../../src/domain/progress'
import { runBackup } from '../../src/workflows/backup/runBackup'
import { runRestore } from '../../src/workflows/backup/runRestore'
import {
    createDirectoryTree,
    createFakeExternalDirectory,
    type DirectoryTree,
} from '../fakes/fakeExternalDirectory'
import { createTaskControls } from '../harness/createTaskControls'
import {
    captureAndRender,
    startPipeline,
    type Pipeline,
} from './pipelineActions'

/** A library whose photos are named `Site/1.jpg`, `Site/2.jpg` and so on. */
export async function createLibrary(photoCount: number): Promise<Pipeline> {
    const pipeline = await startPipeline({
        settings: {
            directoryRule: 'custom',
            customDirectoryName: 'Site',
            fileNamePattern: '{seq}',
        },
    })
    for (let index = 0; index < photoCount; index += 1) {
        await captureAndRender(pipeline)
    }
    return pipeline
}

export async function backUpLibrary(
    { dependencies, services }: Pipeline,
    tree = createDirectoryTree(),
    controls: TaskControls = createTaskControls(),
) {
    const directory = createFakeExternalDirectory(
        services.fileSystem,
        'Documents',
        tree,
    )
    return { tree, result: await runBackup(dependencies, directory, controls) }
}

export function restoreLibrary(
    { dependencies, services }: Pipeline,
    tree: DirectoryTree,
) {
    const directory = createFakeExternalDirectory(
        services.fileSystem,
        'Documents',
        tree,
    )
    return runRestore(dependencies, directory, createTaskControls())
}

export async function restoreOnNewDevice(tree: DirectoryTree) {
    const device = await startPipeline()
    return { device, result: await restoreLibrary(device, tree) }
}

/** Every file of `tree` by path. */
export function flattenTree(
    tree: DirectoryTree,
    prefix = '',
): Map<string, Uint8Array> {
    return new Map([
        ...[...tree.files].map(
            ([name, bytes]) => [prefix + name, bytes] as const,
        ),
        ...[...tree.directories].flatMap(([name, child]) => [
            ...flattenTree(child, `${prefix}${name}/`),
        ]),
    ])
}

/** Inverts the last byte of each file whose path matches `pattern`. */
export function corruptFiles(tree: DirectoryTree, pattern: RegExp) {
    for (const [path, bytes] of flattenTree(tree)) {
        if (pattern.test(path)) {
            bytes[bytes.length - 1] = ~(bytes.at(-1) ?? 0)
        }
    }
}
