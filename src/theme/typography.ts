import { MD3LightTheme, type MD3Theme } from 'react-native-paper'
import type { FontFamily } from './fonts'

type Typescale = MD3Theme['fonts']
type TypeStyle = Typescale['bodyLarge']

const INTER_BY_WEIGHT = {
    '400': 'Inter_400Regular',
    '500': 'Inter_500Medium',
    '600': 'Inter_600SemiBold',
    '700': 'Inter_700Bold',
} satisfies Record<string, FontFamily>

const MIN_SYSTEM_LINE_HEIGHT_RATIO = 1.5

export function createTypescale(usesSystemFont: boolean): Typescale {
    function createTypeStyle(
        fontSize: number,
        lineHeight: number,
        weight: keyof typeof INTER_BY_WEIGHT,
    ): TypeStyle {
        if (usesSystemFont) {
            return {
                fontFamily: MD3LightTheme.fonts.default.fontFamily,
                fontWeight: weight,
                fontSize,
                lineHeight: Math.max(
                    lineHeight,
                    Math.ceil(fontSize * MIN_SYSTEM_LINE_HEIGHT_RATIO),
                ),
                letterSpacing: 0,
            }
        }
        return {
            fontFamily: INTER_BY_WEIGHT[weight],
            fontWeight: '400',
            fontSize,
            lineHeight,
            letterSpacing: 0,
        }
    }

    const bodyLarge = createTypeStyle(16, 22, '400')
    return {
        default: {
            fontFamily: bodyLarge.fontFamily,
            fontWeight: '400',
            letterSpacing: 0,
        },
        displayLarge: createTypeStyle(57, 64, '400'),
        displayMedium: createTypeStyle(45, 52, '400'),
        displaySmall: createTypeStyle(36, 44, '400'),
        headlineLarge: createTypeStyle(32, 40, '700'),
        headlineMedium: createTypeStyle(28, 34, '700'),
        headlineSmall: createTypeStyle(22, 28, '600'),
        titleLarge: createTypeStyle(20, 26, '600'),
        titleMedium: createTypeStyle(16, 22, '600'),
        titleSmall: createTypeStyle(14, 20, '600'),
        labelLarge: createTypeStyle(14, 20, '500'),
        labelMedium: createTypeStyle(12, 16, '500'),
        labelSmall: createTypeStyle(11, 16, '500'),
        bodyLarge,
        bodyMedium: createTypeStyle(14, 20, '400'),
        bodySmall: createTypeStyle(13, 18, '400'),
    }
}
