import type { WeatherLayout } from '../domain/stampSettings'
import type { Alignment, Stamp } from './StampContext'

export function hasWeatherAt(
    { content, snapshot }: Stamp,
    weatherLayout: WeatherLayout,
): boolean {
    return (
        content.weather !== null &&
        snapshot.stampSettings.weatherLayout === weatherLayout
    )
}

/** The top corner that holds the weather. The setting is physical, so it is not mirrored with the stamp. */
export function getWeatherCorner(stamp: Stamp): Alignment | null {
    const isLeft = hasWeatherAt(stamp, 'top_left')
    if (!isLeft && !hasWeatherAt(stamp, 'top_right')) {
        return null
    }
    return isLeft === (stamp.direction === 'ltr') ? 'flex-start' : 'flex-end'
}

const SLOT_PREDICATES = {
    map: ({ content }) => content.mapImagePath !== null,
    logo: ({ snapshot }) => snapshot.logoPath !== null,
    address: ({ content }) => content.address !== null,
    position: ({ content }) =>
        content.coordinates !== null ||
        content.isLocationUnavailable ||
        content.isLocationMocked,
    altitude: ({ content }) => content.altitude !== null,
    bearing: ({ content }) => content.bearing !== null,
    dateTime: ({ content }) => content.date !== null || content.time !== null,
    inlineWeather: (stamp) => hasWeatherAt(stamp, 'inline'),
    notes: ({ content }) => content.notes.length > 0,
} satisfies Record<string, (stamp: Stamp) => boolean>

export type SlotName = keyof typeof SLOT_PREDICATES

/** True when at least one of `slotNames` has a value. */
export function hasSlot(stamp: Stamp, ...slotNames: SlotName[]): boolean {
    return slotNames.some((slotName) => SLOT_PREDICATES[slotName](stamp))
}

/** True when at least one slot other than `excludedNames` has a value. */
export function hasSlotExcept(
    stamp: Stamp,
    ...excludedNames: SlotName[]
): boolean {
    const excludedSet = new Set<string>(excludedNames)
    return Object.entries(SLOT_PREDICATES).some(
        ([slotName, hasValue]) => !excludedSet.has(slotName) && hasValue(stamp),
    )
}

export function hasAnySlot(stamp: Stamp): boolean {
    return hasSlotExcept(stamp)
}
