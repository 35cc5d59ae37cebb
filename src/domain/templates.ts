import { getTextDirection, type Language } from './languages'
import type { MapImageOptions } from './mapImage'
import { clampNumber } from './number'
import type { TemplateLayout } from './stampSettings'
import {
    TEMPLATE_CATALOG,
    type LayoutId,
    type Ornament,
    type SurfaceType,
    type Typeface,
} from './templateCatalog'
import { TEMPLATE_PALETTES, type TemplatePalette } from './templatePalettes'

type CatalogEntry = (typeof TEMPLATE_CATALOG)[number]

export interface Template {
    /** Also the key of its name in `templateNames`. */
    readonly id: CatalogEntry[0]
    readonly layoutId: LayoutId
    readonly palette: TemplatePalette
    readonly typeface: Typeface
    readonly surfaceType: SurfaceType
    readonly ornament: Ornament
    /** For a left-to-right stamp. */
    readonly defaultLayout: TemplateLayout
    /** False for a layout that is attached to the photo's edges and only scales. */
    readonly isMovable: boolean
    readonly mapImageOptions: MapImageOptions
}

/** The scale at which body text reaches the minimum size, 2.4% of the photo's short side. */
export const MIN_TEMPLATE_SCALE = 0.85
export const MAX_TEMPLATE_SCALE = 1.5

/** Every layout shows the whole square, so the Mapbox logo is never cropped by a different aspect ratio. */
const MAP_IMAGE_SIZE = 300

/** `null` for a layout that cannot be moved. */
const DEFAULT_PANEL_X: Record<LayoutId, number | null> = {
    card: 0,
    hud: 0,
    circle: 0.5,
    clock: 0,
    board: 0,
    strip: null,
    tiles: 0,
    band: null,
    rail: null,
    tag: 1,
    corners: null,
    plain: 1,
}

function createTemplate(entry: CatalogEntry): Template {
    const [id, layoutId, paletteId, typeface, surfaceType, ornament] = entry
    const palette = TEMPLATE_PALETTES[paletteId]
    const x = DEFAULT_PANEL_X[layoutId]
    return {
        id,
        layoutId,
        palette,
        typeface,
        surfaceType,
        ornament,
        defaultLayout: { x: x ?? 0, y: 1, scale: 1 },
        isMovable: x !== null,
        mapImageOptions: {
            mapStyle: palette.mapStyle,
            width: MAP_IMAGE_SIZE,
            height: MAP_IMAGE_SIZE,
        },
    }
}

const [DEFAULT_ENTRY, ...OTHER_ENTRIES] = TEMPLATE_CATALOG
const DEFAULT_TEMPLATE = createTemplate(DEFAULT_ENTRY)

export const TEMPLATES: readonly Template[] = [
    DEFAULT_TEMPLATE,
    ...OTHER_ENTRIES.map(createTemplate),
]

/** Returns Default Pro for an unknown `templateId`. */
export function getTemplate(templateId: string): Template {
    return TEMPLATES.find(({ id }) => id === templateId) ?? DEFAULT_TEMPLATE
}

export function clampTemplateLayout(
    template: Template,
    layout: TemplateLayout,
): TemplateLayout {
    const { x, y } = template.isMovable ? layout : template.defaultLayout
    return {
        x: clampNumber(x, 0, 1),
        y: clampNumber(y, 0, 1),
        scale: clampNumber(
            layout.scale,
            MIN_TEMPLATE_SCALE,
            MAX_TEMPLATE_SCALE,
        ),
    }
}

/** The layout for a new photo: `customLayout` clamped, or else the default, mirrored for a right-to-left `language`. */
export function resolveTemplateLayout(
    template: Template,
    customLayout: TemplateLayout | null,
    language: Language,
): TemplateLayout {
    const { defaultLayout } = template
    const x =
        getTextDirection(language) === 'rtl'
            ? 1 - defaultLayout.x
            : defaultLayout.x
    return clampTemplateLayout(
        template,
        customLayout ?? { ...defaultLayout, x },
    )
}
