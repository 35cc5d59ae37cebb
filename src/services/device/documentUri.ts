import { Paths } from 'expo-file-system'

function encodeSegment(segment: string): string {
    // Android's MimeTypeMap finds no extension in a name that contains one of !'*~.
    return encodeURIComponent(segment).replace(
        /[!'*~]/g,
        (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
    )
}

/**
 * The URI of a `FileSystem` path. `Paths.join` is unsuitable, because it leaves characters such as
 * `[` and `|` unencoded and Android's URI parser throws on them.
 */
export function getDocumentUri(path: string): string {
    const segments = path.split('/')
    if (segments.includes('..')) {
        throw new RangeError(
            `path must not contain a ".." segment, received "${path}"`,
        )
    }
    return Paths.document.uri + segments.map(encodeSegment).join('/')
}
