import type { ReactNode } from 'react'
import { StyleSheet, Text } from 'react-native'
import { useLeftToRightIsolation } from '../context/useLeftToRightIsolation'
import { MONOSPACE_FONT_FAMILY } from '../theme/fonts'

interface MonospaceTextProps {
    readonly children: string
}

/** Left-to-right text for coordinates, file names and hashes. Nest it in a `Text`, whose size and color it inherits. */
export function MonospaceText({ children }: MonospaceTextProps): ReactNode {
    const isolateText = useLeftToRightIsolation()

    return <Text style={styles.text}>{isolateText(children)}</Text>
}

const styles = StyleSheet.create({
    text: { fontFamily: MONOSPACE_FONT_FAMILY, fontWeight: '400' },
})
