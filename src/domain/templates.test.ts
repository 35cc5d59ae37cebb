import { getMinContrastRatio } from '../../test/contrastRatio'
import { TEMPLATE_PALETTES } from './templatePalettes'
import {
    clampTemplateLayout,
    getTemplate,
    resolveTemplateLayout,
    TEMPLATES,
} from './templates'

const LAYOUT_IDS = [...new Set(TEMPLATES.map(({ layoutId }) => layoutId))]

describe('TEMPLATES', () => {
    it('has 36 unique ids', () => {
        expect(new Set(TEMPLATES.map(({ id }) => id)).size).toBe(36)
    })

    it.each(LAYOUT_IDS)(
        'has three styles of layout %s that differ in typeface, surface and ornament',
        (layoutId) => {
            const styles = TEMPLATES.filter(
                (template) => template.layoutId === layoutId,
            )

            expect(new Set(styles.map(({ typeface }) => typeface)).size).toBe(3)
            expect(
                new Set(styles.map(({ palette }) => palette.surface)).size,
            ).toBe(3)
            expect(new Set(styles.map(({ ornament }) => ornament)).size).toBe(3)
        },
    )

    it.each(Object.entries(TEMPLATE_PALETTES))(
        'has a contrast of 4.5:1 over white and black in palette %s',
        (_name, palette) => {
            expect(
                getMinContrastRatio(palette.text, palette.surface),
            ).toBeGreaterThanOrEqual(4.5)
            expect(
                getMinContrastRatio(palette.muted, palette.surface),
            ).toBeGreaterThanOrEqual(4.5)
            expect(
                getMinContrastRatio(palette.accent, palette.surface),
            ).toBeGreaterThanOrEqual(4.5)
            expect(
                getMinContrastRatio(palette.onAccent, palette.accent),
            ).toBeGreaterThanOrEqual(4.5)
        },
    )
})

describe('getTemplate', () => {
    it('returns Default Pro for an unknown id', () => {
        expect(getTemplate('unknown').id).toBe('default_pro')
    })
})

describe('clampTemplateLayout', () => {
    it.each([
        [
            { x: -1, y: 2, scale: 9 },
            { x: 0, y: 1, scale: 1.5 },
        ],
        [
            { x: 0.3, y: 0.4, scale: 0.1 },
            { x: 0.3, y: 0.4, scale: 0.85 },
        ],
    ])('clamps %o to %o', (layout, expected) => {
        expect(clampTemplateLayout(getTemplate('default_pro'), layout)).toEqual(
            expected,
        )
    })

    it.each(['survey_strip', 'caption_band', 'side_rail', 'split_corners'])(
        'only scales %s',
        (templateId) => {
            expect(
                clampTemplateLayout(getTemplate(templateId), {
                    x: 0.3,
                    y: 0.4,
                    scale: 1.2,
                }),
            ).toEqual({ x: 0, y: 1, scale: 1.2 })
        },
    )
})

describe('resolveTemplateLayout', () => {
    const template = getTemplate('site_board')

    it.each([
        ['en', 0],
        ['ar', 1],
    ] as const)(
        'puts the default panel on the start side in %s',
        (language, expectedX) => {
            expect(resolveTemplateLayout(template, null, language).x).toBe(
                expectedX,
            )
        },
    )

    it('does not mirror a custom position in Arabic', () => {
        expect(
            resolveTemplateLayout(template, { x: 0.2, y: 0, scale: 1 }, 'ar').x,
        ).toBeCloseTo(0.2)
    })
})
