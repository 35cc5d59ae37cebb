import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'

interface IconLabelProps {
    readonly color: string
    readonly children: string
}

/** The label below a toolbar icon. It shrinks to fit one line, because wrapping would split a word. */
export function IconLabel({ color, children }: IconLabelProps): ReactNode {
    return (
        <Text
            variant="labelMedium"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            style={[styles.label, { color }]}
        >
            {children}
        </Text>
    )
}

const styles = StyleSheet.create({
    label: { maxWidth: '100%', textAlign: 'center' },
})
