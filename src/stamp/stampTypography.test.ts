import { getFontStyle } from './stampTypography'

const OPTIONS = {
    typeface: 'sans',
    hasDisplayFonts: true,
    photoUnit: 10,
    unit: 10,
} as const

describe('getFontStyle', () => {
    it.each([
        ['techno', '14:32', 'Orbitron_700Bold'],
        ['techno', '±4 m', 'Inter_600SemiBold'],
        ['condensed', 'Straße nº 3', 'BarlowCondensed_600SemiBold'],
        ['condensed', 'Насос 3', 'Inter_600SemiBold'],
        ['serif', 'Насос 3', 'PlayfairDisplay_700Bold'],
        ['serif', 'Pump विहीर', undefined],
        ['serif', 'UTC+5', 'Inter_600SemiBold'],
        ['mono', 'مضخة', undefined],
        ['sans', 'Done 👍', undefined],
    ] as const)('sets the %s title "%s" in %s', (typeface, text, expected) => {
        expect(
            getFontStyle(text, 'title', { ...OPTIONS, typeface }).fontFamily,
        ).toBe(expected)
    })

    it('gives the system font a line height of 1.5', () => {
        expect(getFontStyle('विहीर', 'strong', OPTIONS)).toEqual({
            fontWeight: '700',
            fontSize: 29,
            lineHeight: 43.5,
        })
    })

    it('uses Inter until the display fonts have loaded', () => {
        expect(
            getFontStyle('14:32', 'clock', {
                ...OPTIONS,
                hasDisplayFonts: false,
            }).fontFamily,
        ).toBe('Inter_600SemiBold')
    })

    it('never goes below 2.4% of the short side', () => {
        expect(
            getFontStyle('N', 'caption', { ...OPTIONS, unit: 8.5 }).fontSize,
        ).toBe(24)
    })
})
