import type { Typeface } from '../domain/templateCatalog'
import { isDisplayFont, type StampFontFamily } from './stampFonts'

/** In percent of the photo's short side. */
const MIN_FONT_SIZE = 2.4

/** Tighter lines clip Arabic and Indic marks. */
const SYSTEM_LINE_HEIGHT_RATIO = 1.5

// Each pattern matches text whose letters are all in the font's character map.
const ASCII_PATTERN = /^[ -~°]*$/
const LATIN_PATTERN = /^[\n -~\u00A0-\u017E\u2000-\u206F€]*$/
const LATIN_CYRILLIC_PATTERN =
    /^[\n -~\u00A0-\u017E\u0401-\u045F\u2000-\u206F€№]*$/

interface FontMetrics {
    readonly coveragePattern: RegExp
    /** Makes the font look as large as Inter at the same nominal size. */
    readonly sizeFactor: number
    readonly lineHeightRatio: number
    readonly letterSpacingRatio?: number
}

const INTER = {
    coveragePattern: LATIN_CYRILLIC_PATTERN,
    sizeFactor: 1,
    lineHeightRatio: 1.36,
}
const JETBRAINS_MONO = { ...INTER, sizeFactor: 0.92, lineHeightRatio: 1.42 }
const BARLOW = {
    coveragePattern: LATIN_PATTERN,
    sizeFactor: 1.2,
    lineHeightRatio: 1.2,
}

const FONT_METRICS: Record<StampFontFamily, FontMetrics> = {
    Inter_400Regular: INTER,
    Inter_500Medium: INTER,
    Inter_600SemiBold: INTER,
    Inter_700Bold: INTER,
    JetBrainsMono_400Regular: JETBRAINS_MONO,
    JetBrainsMono_700Bold: JETBRAINS_MONO,
    BarlowCondensed_500Medium: BARLOW,
    BarlowCondensed_600SemiBold: BARLOW,
    Orbitron_700Bold: {
        ...INTER,
        coveragePattern: ASCII_PATTERN,
        sizeFactor: 0.85,
        // Its kerning would merge 1 and 7 into one shape.
        letterSpacingRatio: 0.08,
    },
    PlayfairDisplay_700Bold: {
        ...INTER,
        // Its plus sign is a hairline that reads as a dot, which would obscure a UTC offset.
        coveragePattern: new RegExp(
            `^(?=[^+]*$)${LATIN_CYRILLIC_PATTERN.source}`,
        ),
        sizeFactor: 1.1,
    },
}

type FontRole = 'regular' | 'strong' | 'heading' | 'clock'

const TYPEFACES: Record<Typeface, Record<FontRole, StampFontFamily>> = {
    sans: {
        regular: 'Inter_400Regular',
        strong: 'Inter_600SemiBold',
        heading: 'Inter_700Bold',
        clock: 'BarlowCondensed_600SemiBold',
    },
    mono: {
        regular: 'JetBrainsMono_400Regular',
        strong: 'JetBrainsMono_700Bold',
        heading: 'JetBrainsMono_700Bold',
        clock: 'JetBrainsMono_700Bold',
    },
    condensed: {
        regular: 'BarlowCondensed_500Medium',
        strong: 'BarlowCondensed_600SemiBold',
        heading: 'BarlowCondensed_600SemiBold',
        clock: 'BarlowCondensed_600SemiBold',
    },
    serif: {
        regular: 'Inter_400Regular',
        strong: 'PlayfairDisplay_700Bold',
        heading: 'PlayfairDisplay_700Bold',
        clock: 'PlayfairDisplay_700Bold',
    },
    techno: {
        regular: 'JetBrainsMono_400Regular',
        strong: 'JetBrainsMono_700Bold',
        heading: 'Orbitron_700Bold',
        clock: 'Orbitron_700Bold',
    },
}

export type TextVariant =
    | 'caption'
    | 'body'
    | 'strong'
    | 'title'
    | 'headline'
    | 'clock'
    | 'code'
    | 'codeTitle'

interface VariantStyle {
    /** In stamp units. */
    readonly size: number
    readonly role: FontRole
    /** Replaces the template's typeface. */
    readonly typeface?: Typeface
}

const VARIANT_STYLES: Record<TextVariant, VariantStyle> = {
    caption: { size: 2.6, role: 'regular' },
    body: { size: 2.85, role: 'regular' },
    strong: { size: 2.9, role: 'strong' },
    title: { size: 3.6, role: 'heading' },
    headline: { size: 4.4, role: 'heading' },
    clock: { size: 11.5, role: 'clock' },
    code: { size: 3.05, role: 'regular', typeface: 'mono' },
    codeTitle: { size: 3.55, role: 'strong', typeface: 'mono' },
}

export interface TypographyOptions {
    readonly typeface: Typeface
    readonly hasDisplayFonts: boolean
    /** 1% of the photo's short side, in points. */
    readonly photoUnit: number
    /** The stamp unit: `photoUnit` times the stamp's scale. */
    readonly unit: number
}

interface FontStyle {
    /** Absent for the system font. */
    readonly fontFamily?: StampFontFamily
    readonly fontWeight?: '400' | '700'
    readonly fontSize: number
    readonly lineHeight: number
    readonly letterSpacing?: number
}

/** Selects the first of the template's font, Inter and the system font that covers `text`. */
export function getFontStyle(
    text: string,
    variant: TextVariant,
    options: TypographyOptions,
): FontStyle {
    const { size, role, typeface = options.typeface } = VARIANT_STYLES[variant]
    const minFontSize = MIN_FONT_SIZE * options.photoUnit
    const candidates: StampFontFamily[] = [
        TYPEFACES[typeface][role],
        role === 'regular' ? 'Inter_400Regular' : 'Inter_600SemiBold',
    ]
    const fontFamily = candidates.find(
        (family) =>
            (options.hasDisplayFonts || !isDisplayFont(family)) &&
            FONT_METRICS[family].coveragePattern.test(text),
    )

    if (!fontFamily) {
        const fontSize = Math.max(size * options.unit, minFontSize)
        return {
            fontWeight: role === 'regular' ? '400' : '700',
            fontSize,
            lineHeight: fontSize * SYSTEM_LINE_HEIGHT_RATIO,
        }
    }
    const { sizeFactor, lineHeightRatio, letterSpacingRatio } =
        FONT_METRICS[fontFamily]
    const fontSize = Math.max(size * sizeFactor * options.unit, minFontSize)
    return {
        fontFamily,
        fontSize,
        lineHeight: fontSize * lineHeightRatio,
        letterSpacing: letterSpacingRatio && fontSize * letterSpacingRatio,
    }
}
