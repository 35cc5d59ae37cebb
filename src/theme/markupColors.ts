import type { MarkupColor } from '../domain/markup'

interface MarkupColorPair {
    readonly color: string
    /** Text on `color`, with a contrast of at least 4.5. */
    readonly onColor: string
}

/** Drawn into saved photos, so they do not follow the color scheme. */
export const MARKUP_PALETTE: Record<MarkupColor, MarkupColorPair> = {
    red: { color: '#E5141F', onColor: '#FFFFFF' },
    yellow: { color: '#FFE600', onColor: '#000000' },
    green: { color: '#2BE05A', onColor: '#000000' },
    blue: { color: '#0B66FF', onColor: '#FFFFFF' },
    white: { color: '#FFFFFF', onColor: '#000000' },
    black: { color: '#000000', onColor: '#FFFFFF' },
}
