import type { ReactNode } from 'react'
import { Row, WrappingRow } from '../primitives/flexContainers'
import { StampIcon } from '../primitives/StampIcon'
import { StampText, type TextAppearance } from '../primitives/StampText'
import { hasSlot } from '../slotPresence'
import { useStamp } from '../StampContext'

export function AltitudeSlot(appearance: TextAppearance): ReactNode {
    const { content, t } = useStamp()
    const { altitude } = content

    return (
        <StampText {...appearance}>
            {altitude && t('stamp.altitude', { altitude })}
        </StampText>
    )
}

export function BearingSlot(appearance: TextAppearance): ReactNode {
    const { content, surfaceType } = useStamp()

    if (content.bearing === null) {
        return null
    }
    return (
        <Row gap={0.6}>
            {surfaceType !== 'highlight' && (
                <StampIcon name="bearing" size={2.8} colorRole="accent" />
            )}
            <StampText {...appearance}>{content.bearing}</StampText>
        </Row>
    )
}

export function AltitudeAndBearingRow(appearance: TextAppearance): ReactNode {
    const stamp = useStamp()

    if (!hasSlot(stamp, 'altitude', 'bearing')) {
        return null
    }
    return (
        <WrappingRow>
            <AltitudeSlot {...appearance} />
            <BearingSlot {...appearance} />
        </WrappingRow>
    )
}
