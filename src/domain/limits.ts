export const BYTES_PER_MEGABYTE = 1_000_000

export const MAX_NOTE_GRAPHEMES = 200
/** Applies to report titles and to project, company and author names. */
export const MAX_NAME_GRAPHEMES = 80
export const MAX_SUMMARY_GRAPHEMES = 2000

export const MAX_REPORT_PHOTO_COUNT = 2000
export const MAX_IMPORT_FILE_COUNT = 200
export const MAX_IMPORT_BYTES = 50 * BYTES_PER_MEGABYTE
export const MAX_IMPORT_PIXELS = 110_000_000

export const LOW_STORAGE_BYTES = 500 * BYTES_PER_MEGABYTE
export const MIN_CAPTURE_STORAGE_BYTES = 50 * BYTES_PER_MEGABYTE
