import { Color } from 'expo-router'
import { Platform } from 'react-native'
import { PALETTES, type ColorRoles, type ColorScheme } from './palette'

const MATERIAL_YOU_API_LEVEL = 31

/** The wallpaper's Material You roles on Android 12 and later; elsewhere the app's palette. */
export function getSystemColorRoles(colorScheme: ColorScheme): ColorRoles {
    const colorRoles = { ...PALETTES[colorScheme] }
    if (
        Platform.OS === 'android' &&
        Platform.Version >= MATERIAL_YOU_API_LEVEL
    ) {
        for (const role of Object.keys(colorRoles) as (keyof ColorRoles)[]) {
            const color = Color.android.dynamic[role]
            if (typeof color === 'string') {
                colorRoles[role] = color
            }
        }
    }
    return colorRoles
}
