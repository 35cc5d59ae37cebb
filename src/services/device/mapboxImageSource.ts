import type { MapImageRequest, MapStyle } from '../../domain/mapImage'
import type { MapImageSource } from '../mapImageSource'
import { ProviderError } from '../providerError'

const STYLE_IDS: Record<MapStyle, string> = {
    streets: 'streets-v12',
    light: 'light-v11',
    dark: 'dark-v11',
    satellite: 'satellite-streets-v12',
}
const ZOOM_LEVEL = 15

const ERROR_CODE_BY_STATUS: Partial<Record<number, ProviderError['code']>> = {
    401: 'unauthorized',
    403: 'unauthorized',
    429: 'rate_limited',
}

function buildImageUrl(
    { lat, lon, mapStyle, width, height }: MapImageRequest,
    accessToken: string,
): string {
    // toFixed avoids the exponent notation that small numbers would get.
    const center = `${lon.toFixed(6)},${lat.toFixed(6)}`
    return [
        `https://api.mapbox.com/styles/v1/mapbox/${STYLE_IDS[mapStyle]}/static`,
        `pin-s+e53935(${center})`,
        `${center},${ZOOM_LEVEL}`,
        // The image keeps the Mapbox logo. The stamp draws the attribution text at a readable size.
        `${width}x${height}@2x?attribution=false&access_token=${encodeURIComponent(accessToken)}`,
    ].join('/')
}

async function downloadImage(
    url: string,
    signal: AbortSignal,
): Promise<Uint8Array> {
    const response = await fetch(url, { signal })
    if (!response.ok) {
        throw new ProviderError(
            ERROR_CODE_BY_STATUS[response.status] ?? 'failed',
            `Mapbox responded with status ${response.status}`,
        )
    }
    const contentType = response.headers.get('content-type') ?? ''
    if (!contentType.startsWith('image/')) {
        throw new ProviderError(
            'failed',
            `Expected an image from Mapbox, received content type "${contentType}"`,
        )
    }
    return new Uint8Array(await response.arrayBuffer())
}

export function createMapboxImageSource(accessToken: string): MapImageSource {
    return {
        fetchMapImage: async (request, signal) => {
            try {
                return await downloadImage(
                    buildImageUrl(request, accessToken),
                    signal,
                )
            } catch (error) {
                if (error instanceof ProviderError) {
                    throw error
                }
                // The original message can contain the URL, with the token and the coordinates.
                throw new ProviderError(
                    signal.aborted ? 'timeout' : 'unreachable',
                    'The Mapbox request ended without a complete response',
                )
            }
        },
    }
}
