import type { TFunction } from 'i18next'
import { createContext, use } from 'react'
import type { CaptureSnapshot } from '../domain/captureSnapshot'
import type { TextDirection } from '../domain/languages'
import type { PixelSize } from '../domain/photo'
import type { StampContent } from '../domain/stampContent'
import type { TemplateLayout } from '../domain/stampSettings'
import type { Ornament, SurfaceType } from '../domain/templateCatalog'
import type { TemplatePalette } from '../domain/templatePalettes'
import type { StampFit } from './stampFit'
import type { TypographyOptions } from './stampTypography'

export type Alignment = 'flex-start' | 'center' | 'flex-end'

export interface StampOverlayProps {
    readonly snapshot: CaptureSnapshot
    /** Must translate into `snapshot.stampSettings.language`. */
    readonly t: TFunction
    readonly width: number
    readonly height: number
    /** Draws a dashed outline around the main panel. */
    readonly isPanelOutlined?: boolean
    /** Reports the size of a movable template's panel, including its margins. */
    readonly onPanelLayout?: (size: PixelSize) => void
    readonly onImageLoad?: (path: string) => void
    readonly onImageError?: (path: string) => void
}

/** `Surface` and `TextColumn` override `palette`, `surfaceType` and `alignment` for their children. */
export interface Stamp extends StampOverlayProps, TypographyOptions {
    readonly content: StampContent
    readonly layout: TemplateLayout
    readonly fit: StampFit
    readonly palette: TemplatePalette
    readonly surfaceType: SurfaceType
    readonly ornament: Ornament
    /** The direction of the stamp's language, independent of the interface's. */
    readonly direction: TextDirection
    readonly alignment: Alignment
    /** The distance between a panel and the photo's edge, in points. */
    readonly margin: number
}

export const StampContext = createContext<Stamp | null>(null)

export function useStamp(): Stamp {
    const stamp = use(StampContext)
    if (!stamp) {
        throw new Error('useStamp requires a StampOverlay ancestor')
    }
    return stamp
}
