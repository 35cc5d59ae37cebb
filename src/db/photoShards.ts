import * as v from 'valibot'
import { PhotoSchema, type Photo } from '../domain/photo'
import type { KeyValueStorage } from '../services/keyValueStorage'
import { deserializeValue, serializeValue } from './format'

const SHARD_KEY_PATTERN = /^photos\/(\d+)$/
const MAX_SHARD_RECORD_COUNT = 200
/** At 3 UTF-8 bytes per code unit, keeps a shard of maximal notes far below Android's 2 MB row limit. */
const MAX_SHARD_NOTE_LENGTH = 200_000

/** Most records of a shard have equal values in these fields, and parsing allocates each one again. */
const REPEATED_FIELDS: readonly (keyof Photo)[] = [
    'stampSettings',
    'templateLayout',
    'templateId',
    'directoryName',
    'localDate',
    'address',
    'permanentNote',
    'projectName',
    'stampedProjectName',
    'logoPath',
]

const RecordListSchema = v.array(v.unknown())

export interface PhotoShard {
    readonly index: number
    readonly photos: readonly Photo[]
    /** Records that failed validation. They are written back unchanged. */
    readonly invalidRecords: readonly unknown[]
}

export function getShardKey(index: number): string {
    return `photos/${index}`
}

/** One more than the highest stored index. A shard is never removed, so a gap is a lost shard. */
export async function readShardCount(
    keyValueStorage: KeyValueStorage,
): Promise<number> {
    const keys = await keyValueStorage.getAllKeys()
    return keys.reduce((shardCount, key) => {
        const match = SHARD_KEY_PATTERN.exec(key)
        return match ? Math.max(shardCount, Number(match[1]) + 1) : shardCount
    }, 0)
}

/** Mutates `photos`, so that all equal values of `field` are one instance. */
function internField<Field extends keyof Photo>(
    photos: readonly Pick<Photo, Field>[],
    field: Field,
): void {
    const instances = new Map<string, Photo[Field]>()
    for (const photo of photos) {
        const key = JSON.stringify(photo[field])
        photo[field] = instances.get(key) ?? photo[field]
        instances.set(key, photo[field])
    }
}

/** Rejects if the shard is missing or its envelope is unreadable. */
export async function readShard(
    keyValueStorage: KeyValueStorage,
    index: number,
): Promise<PhotoShard> {
    const key = getShardKey(index)
    const text = await keyValueStorage.getItem(key)
    const records = deserializeValue(RecordListSchema, text ?? '')
    if (!records) {
        throw new Error(`The value of key "${key}" is not a photo shard`)
    }

    const photos: Photo[] = []
    const invalidRecords: unknown[] = []
    for (const record of records) {
        const { success, output } = v.safeParse(PhotoSchema, record)
        if (success) {
            // `output` was built key by key, so an engine can store it as a hash table. A copy is compact.
            photos.push({ ...output })
        } else {
            invalidRecords.push(record)
        }
    }
    for (const field of REPEATED_FIELDS) {
        internField(photos, field)
    }
    return { index, photos, invalidRecords }
}

export function writeShard(
    keyValueStorage: KeyValueStorage,
    { index, photos, invalidRecords }: PhotoShard,
): Promise<void> {
    return keyValueStorage.setItem(
        getShardKey(index),
        serializeValue([...invalidRecords, ...photos]),
    )
}

/** The length of the longest prefix of `photos` that one shard can hold. At least 1 unless `photos` is empty. */
export function getShardCapacity(photos: readonly Photo[]): number {
    let recordCount = 0
    let noteLength = 0
    for (const photo of photos.slice(0, MAX_SHARD_RECORD_COUNT)) {
        if (noteLength >= MAX_SHARD_NOTE_LENGTH) {
            break
        }
        recordCount += 1
        noteLength += photo.permanentNote.length + photo.dynamicNote.length
    }
    return recordCount
}
