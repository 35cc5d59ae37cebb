import {
    MD3DarkTheme,
    MD3LightTheme,
    useTheme,
    type MD3Theme,
} from 'react-native-paper'
import {
    DATE_SECTION_COLORS,
    PALETTES,
    WARNING_COLORS,
    type ColorRoles,
    type ColorScheme,
    type DateSectionColors,
} from './palette'
import { createTypescale } from './typography'

export const SCREEN_MARGIN = 16
export const CARD_RADIUS = 16
export const MIN_TOUCH_SIZE = 48

export interface AppTheme extends MD3Theme {
    readonly colors: MD3Theme['colors'] & ColorRoles & typeof WARNING_COLORS
    readonly dateSectionColors: readonly DateSectionColors[]
}

/** @param colorRoles Replaces the app's palette, as Material You does. */
export function createTheme(
    colorScheme: ColorScheme,
    usesSystemFont: boolean,
    colorRoles: ColorRoles = PALETTES[colorScheme],
): AppTheme {
    const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme
    return {
        ...baseTheme,
        fonts: createTypescale(usesSystemFont),
        dateSectionColors: DATE_SECTION_COLORS[colorScheme],
        colors: {
            ...baseTheme.colors,
            ...colorRoles,
            ...WARNING_COLORS,
            backdrop: 'rgba(0, 0, 0, 0.5)',
            elevation: {
                level0: 'transparent',
                level1: colorRoles.surfaceContainerLow,
                level2: colorRoles.surfaceContainer,
                level3: colorRoles.surfaceContainerHigh,
                level4: colorRoles.surfaceContainerHigh,
                level5: colorRoles.surfaceContainerHighest,
            },
        },
    }
}

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>()
}
