import PQueue from 'p-queue'
import * as v from 'valibot'
import { PhotoSchema, type Photo } from '../domain/photo'
import type { Services } from '../services/services'
import {
    getShardCapacity,
    getShardKey,
    readShard,
    readShardCount,
    writeShard,
    type PhotoShard,
} from './photoShards'

/** The effect of one shard read or write. An updated record is in both lists. */
export interface PhotoChange {
    readonly removed: readonly Photo[]
    readonly added: readonly Photo[]
}

/** Returns the new record, its argument to leave the record unchanged, or `null` to remove it. */
export type PhotoTransform = (photo: Photo) => Photo | null

/** Assigns records to shards. Each call reads or writes at most one shard, and writes are serialized. */
interface PhotoTable {
    /** Resolves with the indices of the stored shards, newest first. */
    readonly openTable: () => Promise<number[]>
    /** Call it newest first: of two records with one id, the one that is loaded first is kept. */
    readonly loadShard: (index: number) => Promise<PhotoChange>
    /** Appends as many of `photos` as fit into the newest shard, or into a new one. */
    readonly appendPhotos: (photos: readonly Photo[]) => Promise<PhotoChange>
    readonly transformShard: (
        index: number,
        transformPhoto: PhotoTransform,
    ) => Promise<PhotoChange>
    readonly getShardIndices: (ids: readonly string[]) => Set<number>
    /** Keys of the loaded shards that are missing, unreadable or hold an invalid record. */
    readonly getDamagedKeys: () => readonly string[]
}

export const NO_CHANGE: PhotoChange = { removed: [], added: [] }

function excludePhotos(
    photos: readonly Photo[],
    excludedPhotos: readonly Photo[],
): Photo[] {
    const excluded = new Set(excludedPhotos)
    return photos.filter((photo) => !excluded.has(photo))
}

export function createPhotoTable({
    keyValueStorage,
    logger,
}: Pick<Services, 'keyValueStorage' | 'logger'>): PhotoTable {
    const writeQueue = new PQueue({ concurrency: 1 })
    /** An unreadable shard is absent, so it is never written. */
    const shards = new Map<number, PhotoShard>()
    const shardIndexById = new Map<string, number>()
    const damagedKeys = new Set<string>()
    let shardCount: number | null = null

    function applyShard(shard: PhotoShard, change: PhotoChange): PhotoChange {
        shards.set(shard.index, shard)
        change.removed.forEach(({ id }) => shardIndexById.delete(id))
        change.added.forEach(({ id }) => shardIndexById.set(id, shard.index))
        return change
    }

    async function replacePhotos(
        shard: PhotoShard,
        photos: readonly Photo[],
    ): Promise<PhotoChange> {
        const removed = excludePhotos(shard.photos, photos)
        const added = excludePhotos(photos, shard.photos)
        if (removed.length === 0 && added.length === 0) {
            return NO_CHANGE
        }
        // A record that fails validation would be unreadable at the next start.
        added.forEach((photo) => v.parse(PhotoSchema, photo))
        const nextShard = { ...shard, photos }
        await writeShard(keyValueStorage, nextShard)
        return applyShard(nextShard, { removed, added })
    }

    async function openTable(): Promise<number[]> {
        shardCount = await readShardCount(keyValueStorage)
        return Array.from({ length: shardCount }, (_, index) => index).reverse()
    }

    async function loadShard(index: number): Promise<PhotoChange> {
        if (shards.has(index)) {
            return NO_CHANGE
        }
        const storedShard = await readShard(keyValueStorage, index).catch(
            () => null,
        )
        if (!storedShard || storedShard.invalidRecords.length > 0) {
            damagedKeys.add(getShardKey(index))
        }
        if (!storedShard) {
            return NO_CHANGE
        }
        // After a transient read failure, recovery has copied these records into a newer shard.
        const photos = storedShard.photos.filter(
            ({ id }) => !shardIndexById.has(id),
        )
        const shard = { ...storedShard, photos }
        if (photos.length < storedShard.photos.length) {
            await writeShard(keyValueStorage, shard).catch(logger.logError)
        }
        return applyShard(shard, { removed: [], added: photos })
    }

    async function appendPhotos(
        photos: readonly Photo[],
    ): Promise<PhotoChange> {
        if (shardCount === null) {
            throw new Error('appendPhotos was called before openTable')
        }
        const newestShard = shards.get(shardCount - 1)
        const batch = photos.slice(0, getShardCapacity(photos))
        const hasCapacity =
            newestShard &&
            getShardCapacity([...newestShard.photos, ...batch]) >
                newestShard.photos.length
        const shard = hasCapacity
            ? newestShard
            : { index: shardCount, photos: [], invalidRecords: [] }

        const duplicate = batch.find(({ id }) => shardIndexById.has(id))
        if (duplicate) {
            throw new Error(`A record with id "${duplicate.id}" already exists`)
        }
        const candidates = [...shard.photos, ...batch]
        const change = await replacePhotos(
            shard,
            candidates.slice(0, getShardCapacity(candidates)),
        )
        shardCount = shard.index + 1
        return change
    }

    async function transformShard(
        index: number,
        transformPhoto: PhotoTransform,
    ): Promise<PhotoChange> {
        const shard = shards.get(index)
        if (!shard) {
            throw new Error(`The shard with index ${index} is not loaded`)
        }
        return replacePhotos(
            shard,
            shard.photos.flatMap((photo) => transformPhoto(photo) ?? []),
        )
    }

    return {
        openTable,
        loadShard,
        appendPhotos: (photos) => writeQueue.add(() => appendPhotos(photos)),
        transformShard: (index, transformPhoto) =>
            writeQueue.add(() => transformShard(index, transformPhoto)),
        getShardIndices: (ids) =>
            new Set(ids.flatMap((id) => shardIndexById.get(id) ?? [])),
        getDamagedKeys: () => [...damagedKeys],
    }
}
