export interface Vector2 {
    readonly x: number
    readonly y: number
}

/** Device axes: x to the right edge, y to the top edge, z out of the screen. */
export interface Vector3 {
    readonly x: number
    readonly y: number
    readonly z: number
}
