import { formatDecimalDegrees } from './coordinates'
import type { Coordinates } from './location'

/** A URL that opens the platform's maps app with a pin named `label` at `coordinates`. */
export function buildMapsAppUrl(
    { lat, lon }: Coordinates,
    label: string,
    platform: string,
): string {
    const position = `${formatDecimalDegrees(lat)},${formatDecimalDegrees(lon)}`
    // Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them unescaped.
    const encodedLabel = encodeURIComponent(label)
        .replaceAll('(', '%28')
        .replaceAll(')', '%29')
    return platform === 'ios'
        ? `https://maps.apple.com/?ll=${position}&q=${encodedLabel}`
        : `geo:${position}?q=${position}(${encodedLabel})`
}
