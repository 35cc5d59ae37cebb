import type { TEMPLATE_PALETTES } from './templatePalettes'

export type LayoutId =
    | 'card'
    | 'hud'
    | 'circle'
    | 'clock'
    | 'board'
    | 'strip'
    | 'tiles'
    | 'band'
    | 'rail'
    | 'tag'
    | 'corners'
    | 'plain'

/** A pairing of a heading font with a body font. */
export type Typeface = 'sans' | 'mono' | 'condensed' | 'serif' | 'techno'

/** What is behind the text: a filled panel, a full-width `scrim`, or a `highlight` behind each value. */
export type SurfaceType =
    'rounded' | 'square' | 'outlined' | 'scrim' | 'highlight'

export type Ornament =
    'none' | 'bar' | 'rules' | 'ruler' | 'checker' | 'stripes' | 'dots'

type CatalogRow = readonly [
    id: string,
    layoutId: LayoutId,
    paletteId: keyof typeof TEMPLATE_PALETTES,
    typeface: Typeface,
    surfaceType: SurfaceType,
    ornament: Ornament,
]

/** In picker order. Photo records store the ids, so never rename or remove one. */
export const TEMPLATE_CATALOG = [
    ['default_pro', 'card', 'charcoal', 'sans', 'rounded', 'none'],
    ['sci_fi_hud', 'hud', 'cyan', 'techno', 'outlined', 'none'],
    ['elegant_circle', 'circle', 'gold', 'serif', 'scrim', 'none'],
    ['big_clock', 'clock', 'sunflower', 'sans', 'scrim', 'none'],
    ['site_board', 'board', 'blue', 'sans', 'rounded', 'none'],
    ['survey_strip', 'strip', 'midnight', 'sans', 'square', 'none'],
    ['field_tiles', 'tiles', 'teal', 'sans', 'rounded', 'none'],
    ['caption_band', 'band', 'white', 'sans', 'square', 'none'],
    ['side_rail', 'rail', 'navy', 'sans', 'square', 'none'],
    ['inspection_tag', 'tag', 'yellow', 'condensed', 'rounded', 'stripes'],
    ['split_corners', 'corners', 'graphite', 'sans', 'rounded', 'none'],
    ['plain_text', 'plain', 'smoke', 'sans', 'scrim', 'none'],

    ['daylight', 'card', 'blue', 'condensed', 'square', 'bar'],
    ['night_vision', 'hud', 'phosphor', 'mono', 'square', 'ruler'],
    ['porcelain', 'circle', 'blue', 'sans', 'rounded', 'rules'],
    ['shift_clock', 'clock', 'ember', 'techno', 'rounded', 'ruler'],
    ['chalkboard', 'board', 'forest', 'condensed', 'square', 'bar'],
    ['level_staff', 'strip', 'red', 'condensed', 'outlined', 'checker'],
    ['control_room', 'tiles', 'navy', 'mono', 'outlined', 'ruler'],
    ['archive_print', 'band', 'ivory', 'serif', 'outlined', 'rules'],
    ['field_notebook', 'rail', 'ivory', 'serif', 'outlined', 'dots'],
    ['red_tag', 'tag', 'crimson', 'sans', 'outlined', 'checker'],
    ['viewfinder', 'corners', 'midnight', 'mono', 'outlined', 'ruler'],
    ['film_date', 'plain', 'film', 'mono', 'scrim', 'dots'],

    ['blueprint', 'card', 'cobalt', 'mono', 'outlined', 'ruler'],
    ['flight_deck', 'hud', 'ember', 'condensed', 'rounded', 'bar'],
    ['expedition', 'circle', 'forest', 'condensed', 'outlined', 'checker'],
    ['morning_paper', 'clock', 'ivory', 'serif', 'square', 'rules'],
    ['title_block', 'board', 'white', 'mono', 'outlined', 'ruler'],
    ['navigator', 'strip', 'cobalt', 'serif', 'rounded', 'rules'],
    ['terracotta', 'tiles', 'ivory', 'serif', 'square', 'dots'],
    ['newsroom', 'band', 'navy', 'condensed', 'rounded', 'bar'],
    ['ranger', 'rail', 'forest', 'condensed', 'rounded', 'checker'],
    ['sample_label', 'tag', 'kraft', 'mono', 'square', 'dots'],
    ['hi_vis', 'corners', 'lime', 'condensed', 'square', 'stripes'],
    ['label_maker', 'plain', 'white', 'condensed', 'highlight', 'bar'],
] as const satisfies readonly CatalogRow[]
