import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has the screen reader announce each new `text`. `aria-live` has no effect on iOS. */
export function useAnnouncement(text: string | null | undefined): void {
    useEffect(() => {
        if (text) {
            AccessibilityInfo.announceForAccessibility(text)
        }
    }, [text])
}
