import type { Photo } from '../../domain/photo'
import { PHOTOS_DIRECTORY } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'

/** A path rather than a name, which could equal an `Object.prototype` property. */
function getCounterKey(directoryName: string): string {
    return `${PHOTOS_DIRECTORY}/${directoryName}`.toLowerCase()
}

export function getNextSequenceNumber(
    { sequenceStore }: Dependencies,
    directoryName: string,
): number {
    const { lastNumbers } = sequenceStore.getState()
    return (lastNumbers[getCounterKey(directoryName)] ?? 0) + 1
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
