import type { Photo } from '../domain/photo'

/** `outdated`: the file predates the record's last edit. */
export type StampedFileStatus =
    'present' | 'outdated' | 'not_rendered' | 'missing'

export interface ExportPhoto {
    readonly photo: Photo
    /** Counts from 1 in report order, so it is the same in every format. */
    readonly number: number
    /** The date that the photo is grouped under; `null` is Undated. */
    readonly date: string | null
    readonly fileStatus: StampedFileStatus
    /** 0 without a stamped file. */
    readonly fileByteCount: number
    /** 0 without a thumbnail. */
    readonly thumbnailByteCount: number
}
