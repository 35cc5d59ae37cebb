import type { ReactNode } from 'react'
import { StyleSheet, Text, type TextStyle } from 'react-native'
import { useStamp, type Stamp } from '../StampContext'
import { getFontStyle, type TextVariant } from '../stampTypography'
import { detectTextDirection } from '../textSplitting'

export type ColorRole = 'text' | 'muted' | 'accent'

export interface TextAppearance {
    readonly variant?: TextVariant
    readonly colorRole?: ColorRole
}

interface StampTextProps extends TextAppearance {
    /** `null` or an empty string renders nothing. */
    readonly children: string | null
}

function getPhysicalAlignment({
    alignment,
    direction,
}: Stamp): TextStyle['textAlign'] {
    if (alignment === 'center') {
        return 'center'
    }
    return (alignment === 'flex-start') === (direction === 'ltr')
        ? 'left'
        : 'right'
}

export function StampText({
    variant = 'body',
    colorRole = 'text',
    children,
}: StampTextProps): ReactNode {
    const stamp = useStamp()
    const { palette, surfaceType, unit } = stamp

    if (!children) {
        return null
    }
    return (
        <Text
            allowFontScaling={false}
            textBreakStrategy="simple"
            style={[
                styles.text,
                getFontStyle(children, variant, stamp),
                {
                    color: palette[colorRole],
                    // A left-to-right box makes `textAlign` physical. The text keeps its own direction.
                    direction: 'ltr',
                    textAlign: getPhysicalAlignment(stamp),
                    writingDirection: detectTextDirection(children),
                },
                surfaceType === 'scrim' && {
                    textShadowColor: '#000000',
                    textShadowOffset: { width: 0, height: 0.1 * unit },
                    textShadowRadius: 0.4 * unit,
                },
                surfaceType === 'highlight' && {
                    backgroundColor: palette.surface,
                    marginVertical: 0.3 * unit,
                    paddingHorizontal: 1.2 * unit,
                    paddingVertical: 0.2 * unit,
                },
            ]}
        >
            {children}
        </Text>
    )
}

const styles = StyleSheet.create({
    text: {
        flexShrink: 1,
        maxWidth: '100%',
        fontVariant: ['lining-nums'],
    },
})
