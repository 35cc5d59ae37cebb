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
