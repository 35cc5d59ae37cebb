import type { PixelSize } from './photo'
import type { TemplateLayout } from './stampSettings'
import type { Vector2 } from './vectors'

/** How the live stamp lies on the portrait preview. */
export interface StampGeometry {
    readonly previewSize: PixelSize
    /** The main panel including its margins, before rotation. */
    readonly panelSize: PixelSize
    /** Clockwise degrees about the preview's center. */
    readonly rotation: 0 | 90 | 180 | 270
}

/** Below this travel, rounding errors would move a full-width panel from edge to edge. */
const MIN_PANEL_TRAVEL = 1
/** A drag is recognized only after the finger has moved, possibly just off the panel. */
const PANEL_HIT_SLOP = 24

/** The size of the upright photo in preview points. */
export function getUprightSize({
    previewSize,
    rotation,
}: StampGeometry): PixelSize {
    return rotation % 180 === 0
        ? previewSize
        : { width: previewSize.height, height: previewSize.width }
}

function convertToUprightAxes(
    { x, y }: Vector2,
    { rotation }: StampGeometry,
): Vector2 {
    return {
        0: { x, y },
        90: { x: y, y: -x },
        180: { x: -x, y: -y },
        270: { x: -y, y: x },
    }[rotation]
}

/** The distance that the panel moves as `x` and `y` of its layout go from 0 to 1. */
function getPanelTravel(geometry: StampGeometry): Vector2 {
    const { width, height } = getUprightSize(geometry)
    return {
        x: width - geometry.panelSize.width,
        y: height - geometry.panelSize.height,
    }
}

function getTravelFraction(distance: number, travel: number): number {
    return travel < MIN_PANEL_TRAVEL ? 0 : distance / travel
}

/** Moves the panel by `translation`, in the preview's axes. The result is not clamped. */
export function translateLayout(
    layout: TemplateLayout,
    translation: Vector2,
    geometry: StampGeometry,
): TemplateLayout {
    const offset = convertToUprightAxes(translation, geometry)
    const travel = getPanelTravel(geometry)
    return {
        ...layout,
        x: layout.x + getTravelFraction(offset.x, travel.x),
        y: layout.y + getTravelFraction(offset.y, travel.y),
    }
}

/** The panel's center relative to the upright photo's center. */
export function getPanelOffset(
    layout: TemplateLayout,
    geometry: StampGeometry,
): Vector2 {
    const travel = getPanelTravel(geometry)
    return { x: (layout.x - 0.5) * travel.x, y: (layout.y - 0.5) * travel.y }
}

/** @param point Relative to the preview's top left corner. */
export function isPointOnPanel(
    point: Vector2,
    layout: TemplateLayout,
    geometry: StampGeometry,
): boolean {
    const { previewSize, panelSize } = geometry
    const offsetFromCenter = convertToUprightAxes(
        {
            x: point.x - previewSize.width / 2,
            y: point.y - previewSize.height / 2,
        },
        geometry,
    )
    const panelOffset = getPanelOffset(layout, geometry)
    const distanceX = Math.abs(offsetFromCenter.x - panelOffset.x)
    const distanceY = Math.abs(offsetFromCenter.y - panelOffset.y)
    return (
        distanceX <= panelSize.width / 2 + PANEL_HIT_SLOP &&
        distanceY <= panelSize.height / 2 + PANEL_HIT_SLOP
    )
}
