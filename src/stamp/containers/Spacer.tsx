import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStamp } from '../StampContext'

interface SpacerProps {
    /** This spacer's fraction of the uncovered height. The fractions of a layout add up to 1. */
    readonly fraction?: number
}

/** The uncovered part of the photo. Its minimum height makes a stamp overflow before it hides the subject. */
export function Spacer({ fraction = 1 }: SpacerProps): ReactNode {
    const { fit, height } = useStamp()
    const flexBasis = fraction * fit.uncoveredFraction * height

    return <View style={{ flexGrow: fraction, height: flexBasis }} />
}
