import { useIsFocused } from 'expo-router'
import { useIsAppVisible } from './useIsAppVisible'

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
    const isAppVisible = useIsAppVisible()
    return useIsFocused() && isAppVisible
}
