import type { Coordinates } from './location'

export type MapStyle = 'streets' | 'light' | 'dark' | 'satellite'

/** The map that a template shows. `width` and `height` are logical pixels; the image has twice as many. */
export interface MapImageOptions {
    readonly mapStyle: MapStyle
    readonly width: number
    readonly height: number
}

export type MapImageRequest = Coordinates & MapImageOptions

/** The limit of the Web Mercator projection. */
export const MAX_MAP_LATITUDE = 85.0511

/** The text that Mapbox requires beside a map image. It is the same in every language. */
export function getMapAttribution(mapStyle: MapStyle): string {
    const attribution = '©\u00A0Mapbox ©\u00A0OpenStreetMap'
    return mapStyle === 'satellite'
        ? `${attribution} ©\u00A0Maxar`
        : attribution
}
