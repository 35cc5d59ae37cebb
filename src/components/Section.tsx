import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { CARD_RADIUS, useAppTheme } from '../theme/theme'

interface TextProps {
    readonly children: string
}

export function SectionTitle({ children }: TextProps): ReactNode {
    const { colors } = useAppTheme()

    return (
        <Text
            role="heading"
            variant="titleSmall"
            style={[styles.title, { color: colors.primary }]}
        >
            {children}
        </Text>
    )
}

/** Secondary text that explains the content above it. */
export function Footnote({ children }: TextProps): ReactNode {
    const { colors } = useAppTheme()

    return (
        <Text
            variant="bodySmall"
            style={[styles.footnote, { color: colors.onSurfaceVariant }]}
        >
            {children}
        </Text>
    )
}

interface SectionProps {
    readonly title?: string
    readonly footnote?: string
    /** Adds padding and a gap for content other than rows. */
    readonly isPadded?: boolean
    readonly children: ReactNode
}

/** A card of rows under an optional title. */
export function Section({
    title,
    footnote,
    isPadded,
    children,
}: SectionProps): ReactNode {
    const { colors } = useAppTheme()

    return (
        <View style={styles.section}>
            {title !== undefined && <SectionTitle>{title}</SectionTitle>}
            <View
                style={[
                    styles.card,
                    isPadded && styles.padded,
                    { backgroundColor: colors.surfaceContainer },
                ]}
            >
                {children}
            </View>
            {footnote !== undefined && <Footnote>{footnote}</Footnote>}
        </View>
    )
}

const styles = StyleSheet.create({
    section: { gap: 8 },
    title: { paddingHorizontal: 4, paddingTop: 4 },
    footnote: { paddingHorizontal: 4 },
    card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
    padded: { gap: 12, padding: 16 },
})
