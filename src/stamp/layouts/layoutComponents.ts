import type { ComponentType } from 'react'
import type { LayoutId } from '../../domain/templateCatalog'
import { BandLayout } from './BandLayout'
import { BoardLayout } from './BoardLayout'
import { CardLayout } from './CardLayout'
import { CircleLayout } from './CircleLayout'
import { ClockLayout } from './ClockLayout'
import { CornersLayout } from './CornersLayout'
import { HudLayout } from './HudLayout'
import { PlainLayout } from './PlainLayout'
import { RailLayout } from './RailLayout'
import { StripLayout } from './StripLayout'
import { TagLayout } from './TagLayout'
import { TilesLayout } from './TilesLayout'

/**
 * Each layout renders into a column as tall as the photo and must show every slot. Use `flexGrow` only in that
 * column or in a row of fixed width: unlike a browser, Yoga expands a content-sized parent to fit a growing child.
 */
export const LAYOUT_COMPONENTS: Record<LayoutId, ComponentType> = {
    card: CardLayout,
    hud: HudLayout,
    circle: CircleLayout,
    clock: ClockLayout,
    board: BoardLayout,
    strip: StripLayout,
    tiles: TilesLayout,
    band: BandLayout,
    rail: RailLayout,
    tag: TagLayout,
    corners: CornersLayout,
    plain: PlainLayout,
}
