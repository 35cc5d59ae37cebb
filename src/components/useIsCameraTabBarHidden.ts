import { useWindowDimensions } from 'react-native'

const MIN_WINDOW_HEIGHT_FOR_TAB_BAR = 700

/** A short window gives the tab bar's height to the preview. The camera then covers the bottom inset. */
export function useIsCameraTabBarHidden(): boolean {
    return useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_TAB_BAR
}
