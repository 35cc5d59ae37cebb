import { useEffect, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated'

const FADE_DURATION_MS = 250

/** Darkens the preview on mount and fades out. With reduced motion, `withTiming` skips the fade. */
export function ShutterFlash(): ReactNode {
    const opacity = useSharedValue(0.8)
    const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

    useEffect(() => {
        opacity.set(withTiming(0, { duration: FADE_DURATION_MS }))
    }, [opacity])

    return (
        <Animated.View
            style={[StyleSheet.absoluteFill, styles.flash, animatedStyle]}
        />
    )
}

const styles = StyleSheet.create({
    flash: { backgroundColor: 'black', pointerEvents: 'none' },
})
