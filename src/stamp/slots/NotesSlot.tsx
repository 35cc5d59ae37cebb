import type { ReactNode } from 'react'
import { StampText, type TextAppearance } from '../primitives/StampText'
import { useStamp } from '../StampContext'
import { getNoteParagraphs, isShortText } from '../textSplitting'

/** Shows both notes in full. `variant` applies to short notes; long ones are set as body text. */
export function NotesSlot({
    variant = 'strong',
    colorRole,
}: TextAppearance): ReactNode {
    const { notes } = useStamp().content

    return getNoteParagraphs(notes).map((paragraph, index) => (
        <StampText
            key={index}
            variant={isShortText(paragraph) ? variant : 'body'}
            colorRole={colorRole}
        >
            {paragraph}
        </StampText>
    ))
}
