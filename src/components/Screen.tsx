import type { ReactNode } from 'react'
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SCREEN_MARGIN, useAppTheme } from '../theme/theme'

interface ScreenProps {
    readonly header: ReactNode
    /** Pinned to the bottom, above the keyboard. Holds the screen's main button. */
    readonly footer?: ReactNode
    /** The tab bar already covers the bottom inset. */
    readonly isAboveTabBar?: boolean
    readonly children: ReactNode
}

export function Screen({
    header,
    footer,
    isAboveTabBar,
    children,
}: ScreenProps): ReactNode {
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()
    const paddingBottom = isAboveTabBar ? 0 : insets.bottom

    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.fill, { backgroundColor: colors.background }]}
        >
            {header}
            <View style={styles.fill}>{children}</View>
            <View
                style={{
                    paddingBottom,
                    backgroundColor: footer
                        ? colors.surfaceContainer
                        : colors.background,
                }}
            >
                {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
        </KeyboardAvoidingView>
    )
}

interface ScreenScrollViewProps {
    readonly children: ReactNode
}

/** Scrolling content with the screen margins and a 12 dp gap between children. */
export function ScreenScrollView({
    children,
}: ScreenScrollViewProps): ReactNode {
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        >
            {children}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
    content: {
        flexGrow: 1,
        gap: 12,
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: 4,
        paddingBottom: 24,
    },
})
