import type { ReactNode } from 'react'
import { joinParts } from '../../domain/text'
import { Divider } from '../primitives/Divider'
import { Row, TextColumn, WrappingRow } from '../primitives/flexContainers'
import { StampText, type TextAppearance } from '../primitives/StampText'
import { useStamp } from '../StampContext'
import { splitTime } from '../textSplitting'

function joinWords(words: readonly (string | null)[]): string {
    return words.filter(Boolean).join(' ')
}

/** Date, time and UTC offset as one paragraph. */
export function DateTimeSlot(appearance: TextAppearance): ReactNode {
    const { date, time } = useStamp().content

    return (
        <StampText {...appearance}>
            {joinParts([
                date,
                time && joinWords([time.minutes, time.utcOffset]),
            ])}
        </StampText>
    )
}

interface StackedDateTimeSlotProps extends TextAppearance {
    readonly hasSeconds?: boolean
}

/** The time in the given appearance, above the date. */
export function StackedDateTimeSlot({
    hasSeconds,
    ...appearance
}: StackedDateTimeSlotProps): ReactNode {
    const { date, time } = useStamp().content

    return (
        <>
            {time && (
                <WrappingRow gap={1.2}>
                    <StampText {...appearance}>
                        {hasSeconds ? time.seconds : time.minutes}
                    </StampText>
                    <StampText colorRole="muted">{time.utcOffset}</StampText>
                </WrappingRow>
            )}
            <StampText>{date}</StampText>
        </>
    )
}

/** Large clock digits beside the date. */
export function ClockSlot(): ReactNode {
    const { date, time } = useStamp().content

    if (time === null) {
        return <StampText variant="headline">{date}</StampText>
    }
    const { digits, dayPeriod } = splitTime(time.minutes)
    return (
        <WrappingRow>
            <StampText variant="clock">{digits}</StampText>
            <Row gap={2.2}>
                <Divider thickness={0.6} />
                <TextColumn>
                    <StampText variant="strong">
                        {joinWords([dayPeriod, time.utcOffset])}
                    </StampText>
                    <StampText>{date}</StampText>
                </TextColumn>
            </Row>
        </WrappingRow>
    )
}
