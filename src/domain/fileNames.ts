import { splitGraphemes } from 'unicode-segmenter/grapheme'
import type { CaptureSnapshot } from './captureSnapshot'
import { formatDecimalDegrees } from './coordinates'
import { getLocalDateTime } from './dateTime'
import { getVisibleLocation } from './photo'
import { DEFAULT_FILE_NAME_PATTERN, type Settings } from './settings'

export const FILE_NAME_TOKENS = [
    '{date}',
    '{time}',
    '{project}',
    '{seq}',
    '{lat}',
    '{lon}',
] as const

type FileNameToken = (typeof FILE_NAME_TOKENS)[number]

const FALLBACK_DIRECTORY_NAME = 'Unsorted'
const MAX_SEGMENT_BYTES = 200
const TOKEN_PATTERN = /\{[^{}]*\}/g
/** Reserved punctuation, control characters, lone surrogates and bidirectional overrides. */
const FORBIDDEN_CHARACTER_PATTERN =
    /[/\\:*?"<>|\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu
/** From the first to the last character that is neither a dot nor white space. */
const TRIMMED_CONTENT_PATTERN = /[^.\s](?:[^]*[^.\s])?/

function trimDotsAndSpaces(text: string): string {
    return TRIMMED_CONTENT_PATTERN.exec(text)?.[0] ?? ''
}

/** Cuts at a grapheme boundary, so no combining mark is separated from its base. */
function truncateSegment(segment: string, maxByteCount: number): string {
    const encoder = new TextEncoder()
    if (encoder.encode(segment).length <= maxByteCount) {
        return segment
    }
    let truncated = ''
    let byteCount = 0
    for (const grapheme of splitGraphemes(segment)) {
        byteCount += encoder.encode(grapheme).length
        if (byteCount > maxByteCount) {
            break
        }
        truncated += grapheme
    }
    return trimDotsAndSpaces(truncated)
}

/** Makes `text` safe as one directory or file name on every platform. The result can be empty. */
export function sanitizePathSegment(text: string): string {
    const segment = text
        .replace(FORBIDDEN_CHARACTER_PATTERN, '')
        .replaceAll('[', '(')
        .replaceAll(']', ')')
        .normalize('NFC')
    return truncateSegment(trimDotsAndSpaces(segment), MAX_SEGMENT_BYTES)
}

/** Appends `_n`, shortening `fileName` if the result would exceed the length limit. */
export function appendCollisionSuffix(
    fileName: string,
    collisionNumber: number,
): string {
    const suffix = `_${collisionNumber}`
    return truncateSegment(fileName, MAX_SEGMENT_BYTES - suffix.length) + suffix
}

function parseToken(text: string): FileNameToken | undefined {
    return FILE_NAME_TOKENS.find((token) => token === text.toLowerCase())
}

/** The first unknown token in `pattern` with its braces, or `null`. */
export function findUnknownToken(pattern: string): string | null {
    const tokens = Array.from(pattern.matchAll(TOKEN_PATTERN), ([text]) => text)
    return tokens.find((text) => !parseToken(text)) ?? null
}

export function getProjectDirectoryName(projectName: string | null): string {
    return sanitizePathSegment(projectName ?? '') || FALLBACK_DIRECTORY_NAME
}

export function getDirectoryName(
    settings: Pick<
        Settings,
        'directoryRule' | 'customDirectoryName' | 'projectName'
    >,
    localDate: string,
): string {
    switch (settings.directoryRule) {
        case 'date':
            return localDate
        case 'project':
            return getProjectDirectoryName(settings.projectName)
        case 'custom':
            return (
                sanitizePathSegment(settings.customDirectoryName) ||
                FALLBACK_DIRECTORY_NAME
            )
    }
}

/** The sanitized name without an extension. A pattern that expands to nothing falls back to the default. */
export function expandFileNamePattern(
    pattern: string,
    snapshot: CaptureSnapshot,
    sequenceNumber: number,
): string {
    const { date, time } = getLocalDateTime(
        snapshot.capturedAt,
        snapshot.utcOffsetMinutes,
    )
    const location = getVisibleLocation(snapshot)
    const values: Record<FileNameToken, string> = {
        '{date}': date,
        '{time}': time.replaceAll(':', '-'),
        '{project}': snapshot.stampedProjectName ?? '',
        '{seq}': String(sequenceNumber),
        '{lat}': location ? formatDecimalDegrees(location.lat) : '',
        '{lon}': location ? formatDecimalDegrees(location.lon) : '',
    }
    const expanded = pattern.replace(TOKEN_PATTERN, (text) => {
        const token = parseToken(text)
        return token ? values[token] : text
    })
    return (
        sanitizePathSegment(expanded) ||
        expandFileNamePattern(
            DEFAULT_FILE_NAME_PATTERN,
            snapshot,
            sequenceNumber,
        )
    )
}
