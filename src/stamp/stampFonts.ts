import { BarlowCondensed_500Medium } from '@expo-google-fonts/barlow-condensed/500Medium'
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold'
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold'
import { Orbitron_700Bold } from '@expo-google-fonts/orbitron/700Bold'
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold'
import { useFonts } from 'expo-font'
import type { FontFamily } from '../theme/fonts'

const DISPLAY_FONT_ASSETS = {
    BarlowCondensed_500Medium,
    BarlowCondensed_600SemiBold,
    JetBrainsMono_700Bold,
    Orbitron_700Bold,
    PlayfairDisplay_700Bold,
}

export type StampFontFamily = FontFamily | keyof typeof DISPLAY_FONT_ASSETS

export function isDisplayFont(family: StampFontFamily): boolean {
    return family in DISPLAY_FONT_ASSETS
}

/** Loads the fonts that only stamps use. Loading starts after mount, so it does not delay the first frame. */
export function useDisplayFonts(): [isLoaded: boolean, error: Error | null] {
    return useFonts(DISPLAY_FONT_ASSETS)
}
