import type { ReactNode } from 'react'
import { StampText, type TextAppearance } from '../primitives/StampText'
import { useStamp } from '../StampContext'
import { isShortText, splitAddress } from '../textSplitting'

export function AddressSlot(appearance: TextAppearance): ReactNode {
    const { content } = useStamp()

    return <StampText {...appearance}>{content.address}</StampText>
}

/** The street as a heading, above the rest of the address. */
export function AddressHeadingSlot({
    variant = 'title',
}: Pick<TextAppearance, 'variant'>): ReactNode {
    const { address } = useStamp().content

    if (address === null) {
        return null
    }
    const { heading, remainder } = splitAddress(address)
    return (
        <>
            <StampText variant={isShortText(heading) ? variant : 'strong'}>
                {heading}
            </StampText>
            <StampText colorRole="muted">{remainder}</StampText>
        </>
    )
}
