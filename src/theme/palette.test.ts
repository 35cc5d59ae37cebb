import { getMinContrastRatio } from '../../test/contrastRatio'
import { DATE_SECTION_COLORS, PALETTES, WARNING_COLORS } from './palette'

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
                getMinContrastRatio(colors[foreground], colors[background]),
            ).toBeGreaterThanOrEqual(4.5)
        },
    )

    it.each(DATE_SECTION_COLORS[colorScheme])(
        'has a contrast of at least 4.5 on date color $container',
        ({ onContainer, container }) => {
            expect(
                getMinContrastRatio(onContainer, container),
            ).toBeGreaterThanOrEqual(4.5)
        },
    )
})
