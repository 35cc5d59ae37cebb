export type ColorScheme = 'light' | 'dark'

const LIGHT_ROLES = {
    primary: '#006A63',
    onPrimary: '#FFFFFF',
    primaryContainer: '#9DF2E8',
    onPrimaryContainer: '#00504A',
    secondary: '#4A6360',
    onSecondary: '#FFFFFF',
    secondaryContainer: '#CCE8E4',
    onSecondaryContainer: '#324B48',
    tertiary: '#47617A',
    onTertiary: '#FFFFFF',
    tertiaryContainer: '#CEE5FF',
    onTertiaryContainer: '#2F4961',
    error: '#BA1A1A',
    onError: '#FFFFFF',
    errorContainer: '#FFDAD6',
    onErrorContainer: '#93000A',
    background: '#F4FBF9',
    onBackground: '#161D1C',
    surface: '#F4FBF9',
    onSurface: '#161D1C',
    surfaceVariant: '#DAE5E2',
    onSurfaceVariant: '#3F4947',
    outline: '#6F7977',
    outlineVariant: '#BEC9C6',
    inverseSurface: '#2B3231',
    inverseOnSurface: '#ECF2F0',
    inversePrimary: '#81D5CC',
    surfaceContainerLow: '#EFF5F3',
    surfaceContainer: '#E9EFED',
    surfaceContainerHigh: '#E3EAE7',
    surfaceContainerHighest: '#DDE4E2',
}

export type ColorRoles = typeof LIGHT_ROLES

const DARK_ROLES: ColorRoles = {
    primary: '#81D5CC',
    onPrimary: '#003733',
    primaryContainer: '#00504A',
    onPrimaryContainer: '#9DF2E8',
    secondary: '#B1CCC8',
    onSecondary: '#1C3532',
    secondaryContainer: '#324B48',
    onSecondaryContainer: '#CCE8E4',
    tertiary: '#AFC9E7',
    onTertiary: '#17324A',
    tertiaryContainer: '#2F4961',
    onTertiaryContainer: '#CEE5FF',
    error: '#FFB4AB',
    onError: '#690005',
    errorContainer: '#93000A',
    onErrorContainer: '#FFDAD6',
    background: '#0E1514',
    onBackground: '#DDE4E2',
    surface: '#0E1514',
    onSurface: '#DDE4E2',
    surfaceVariant: '#3F4947',
    onSurfaceVariant: '#BEC9C6',
    outline: '#899391',
    outlineVariant: '#3F4947',
    inverseSurface: '#DDE4E2',
    inverseOnSurface: '#2B3231',
    inversePrimary: '#006A63',
    surfaceContainerLow: '#161D1C',
    surfaceContainer: '#1A2120',
    surfaceContainerHigh: '#252B2A',
    surfaceContainerHighest: '#303635',
}

export const PALETTES: Record<ColorScheme, ColorRoles> = {
    light: LIGHT_ROLES,
    dark: DARK_ROLES,
}

/** Amber marks what needs attention. It is the same in every scheme. */
export const WARNING_COLORS = {
    warningContainer: '#FFC53D',
    onWarningContainer: '#261A00',
}

export interface DateSectionColors {
    readonly accent: string
    readonly container: string
    readonly onContainer: string
}

export const DATE_SECTION_COLORS: Record<
    ColorScheme,
    readonly DateSectionColors[]
> = {
    light: [
        { accent: '#008079', container: '#D1F2ED', onContainer: '#002B28' },
        { accent: '#2F75B9', container: '#E0ECFF', onContainer: '#002748' },
        { accent: '#8361B6', container: '#F3E6FF', onContainer: '#2E1D47' },
        { accent: '#AE547D', container: '#FFE4EC', onContainer: '#41172B' },
        { accent: '#B15A29', container: '#FFE6DB', onContainer: '#421A03' },
        { accent: '#887000', container: '#FAEABE', onContainer: '#2F2500' },
        { accent: '#3E803C', container: '#DCF1D4', onContainer: '#0A2C0B' },
    ],
    dark: [
        { accent: '#3DCCC2', container: '#173A37', onContainer: '#ADEFE8' },
        { accent: '#85BCFF', container: '#25364A', onContainer: '#D2E4FF' },
        { accent: '#CBA9FF', container: '#3A3049', onContainer: '#ECDCFF' },
        { accent: '#FF9AC4', container: '#4A2C38', onContainer: '#FFD9E5' },
        { accent: '#FFA273', container: '#4C2D1D', onContainer: '#FFDBCB' },
        { accent: '#D7B63D', container: '#3E3412', onContainer: '#F9E197' },
        { accent: '#83C97C', container: '#263A23', onContainer: '#C5EDBB' },
    ],
}
