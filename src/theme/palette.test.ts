import { DATE_SECTION_COLORS, PALETTES, WARNING_COLORS } from './palette'

function getRelativeLuminance(hexColor: string) {
    const getChannel = (offset: number) => {
        const value =
            Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255
        return value <= 0.04045
            ? value / 12.92
            : ((value + 0.055) / 1.055) ** 2.4
    }
    return (
        0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
    )
}

function getContrastRatio(foreground: string, background: string) {
    const luminances = [foreground, background].map(
        (color) => getRelativeLuminance(color) + 0.05,
    )
    return Math.max(...luminances) / Math.min(...luminances)
}

describe.each(['light', 'dark'] as const)('the %s palette', (colorScheme) => {
    const colors = { ...PALETTES[colorScheme], ...WARNING_COLORS }

    it.each([
        ['onPrimary', 'primary'],
        ['onSecondaryContainer', 'secondaryContainer'],
        ['onErrorContainer', 'errorContainer'],
        ['onWarningContainer', 'warningContainer'],
        ['onSurface', 'surfaceContainerHigh'],
        ['onSurfaceVariant', 'surfaceContainerHigh'],
        ['primary', 'surfaceContainerHigh'],
        ['error', 'surfaceContainerHigh'],
        ['inversePrimary', 'inverseSurface'],
    ] as const)(
        'has a contrast of at least 4.5 for %s on %s',
        (foreground, background) => {
            expect(
                getContrastRatio(colors[foreground], colors[background]),
            ).toBeGreaterThanOrEqual(4.5)
        },
    )

    it.each(DATE_SECTION_COLORS[colorScheme])(
        'has a contrast of at least 4.5 on date color $container',
        ({ onContainer, container }) => {
            expect(
                getContrastRatio(onContainer, container),
            ).toBeGreaterThanOrEqual(4.5)
        },
    )
})
