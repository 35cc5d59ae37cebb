import { getGeoidUndulation } from './geoid'
import type { LocationFix, PhotoLocation } from './location'

/** Stores the altitude under the datum that `fix` reports and leaves the other `null`. */
export function convertFixToLocation(fix: LocationFix): PhotoLocation {
    return {
        lat: fix.lat,
        lon: fix.lon,
        accuracyM: fix.accuracyM,
        altitudeHae: fix.altitudeDatum === 'hae' ? fix.altitudeM : null,
        altitudeMsl: fix.altitudeDatum === 'msl' ? fix.altitudeM : null,
        isMocked: fix.isMocked,
    }
}

/** Fills in the missing datum. Resolves with `location` itself if it has both altitudes or neither. */
export async function deriveAltitudes(
    location: PhotoLocation,
): Promise<PhotoLocation> {
    const { altitudeHae, altitudeMsl } = location
    if (altitudeHae !== null && altitudeMsl === null) {
        const undulationM = await getGeoidUndulation(location)
        return { ...location, altitudeMsl: altitudeHae - undulationM }
    }
    if (altitudeMsl !== null && altitudeHae === null) {
        const undulationM = await getGeoidUndulation(location)
        return { ...location, altitudeHae: altitudeMsl + undulationM }
    }
    return location
}
