import type { Photo } from '../../domain/photo'
import { PHOTOS_DIRECTORY } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'

/** A path rather than a name, which could equal an `Object.prototype` property. */
function getCounterKey(directoryName: string): string {
    return `${PHOTOS_DIRECTORY}/${directoryName}`.toLowerCase()
}

function getLastNumber(
    { archivedSequenceStore, sequenceStore }: Dependencies,
    key: string,
): number {
    return Math.max(
        sequenceStore.getState().lastNumbers[key] ?? 0,
        archivedSequenceStore.getState().lastNumbers[key] ?? 0,
    )
}

export function getNextSequenceNumber(
    dependencies: Dependencies,
    directoryName: string,
): number {
    return getLastNumber(dependencies, getCounterKey(directoryName)) + 1
}

/** Marks the sequence numbers of `photos` as used. Takes effect synchronously and resolves once stored. */
export function advanceSequenceCounters(
    { sequenceStore }: Dependencies,
    photos: readonly Photo[],
): Promise<void> {
    const lastNumbers = { ...sequenceStore.getState().lastNumbers }
    for (const { directoryName, sequenceNumber } of photos) {
        if (sequenceNumber !== undefined) {
            const key = getCounterKey(directoryName)
            lastNumbers[key] = Math.max(lastNumbers[key] ?? 0, sequenceNumber)
        }
    }
    return sequenceStore.updateState({ lastNumbers })
}

/**
 * Moves the counters out of `sequenceStore`. The date rule adds a counter a day, and rewriting all of
 * them would make a capture linear in the number of directories.
 */
export async function archiveSequenceCounters(
    dependencies: Dependencies,
): Promise<void> {
    const { archivedSequenceStore, sequenceStore } = dependencies
    const keys = Object.keys(sequenceStore.getState().lastNumbers)
    if (keys.length === 0) {
        return
    }
    const archivedNumbers = { ...archivedSequenceStore.getState().lastNumbers }
    for (const key of keys) {
        archivedNumbers[key] = getLastNumber(dependencies, key)
    }
    await archivedSequenceStore.updateState({ lastNumbers: archivedNumbers })

    // A capture can have advanced a counter during the write.
    const newerEntries = Object.entries(
        sequenceStore.getState().lastNumbers,
    ).filter(([key, lastNumber]) => lastNumber > (archivedNumbers[key] ?? 0))
    await sequenceStore.updateState({
        lastNumbers: Object.fromEntries(newerEntries),
    })
}
