import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAppTheme } from '../theme/theme'
import { BackAction } from './HeaderAction'

interface ScreenHeaderProps {
    readonly title: string
    /** Defaults to the back button. */
    readonly leading?: ReactNode
    /** Tints the bar, as during a selection. */
    readonly isContextual?: boolean
    /** Uses a smaller title, for a file name. */
    readonly isCompact?: boolean
    /** Trailing `HeaderAction`s. */
    readonly children?: ReactNode
}

export function ScreenHeader({
    title,
    leading,
    isContextual,
    isCompact = false,
    children,
}: ScreenHeaderProps): ReactNode {
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()
    const backgroundColor = isContextual
        ? colors.secondaryContainer
        : colors.background
    // A single word shrinks to fit, because wrapping would split it.
    const canWrap = isCompact || title.includes(' ')

    return (
        <View style={{ backgroundColor, paddingTop: insets.top }}>
            <View style={styles.bar}>
                {leading ?? <BackAction />}
                <Text
                    role="heading"
                    variant={isCompact ? 'titleMedium' : 'headlineSmall'}
                    numberOfLines={canWrap ? 2 : 1}
                    adjustsFontSizeToFit={!canWrap}
                    maxFontSizeMultiplier={1.3}
                    style={styles.title}
                >
                    {title}
                </Text>
                {children}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 56,
        paddingHorizontal: 4,
    },
    title: { flex: 1, marginHorizontal: 4 },
})
