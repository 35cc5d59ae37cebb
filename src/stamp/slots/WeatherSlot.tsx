import type { ReactNode } from 'react'
import { joinParts } from '../../domain/text'
import { MISSING_VALUE } from '../../domain/valueFormats'
import { Row, WrappingRow } from '../primitives/flexContainers'
import { StampIcon, type StampIconName } from '../primitives/StampIcon'
import { StampText, type TextAppearance } from '../primitives/StampText'
import { hasSlot } from '../slotPresence'
import { useStamp } from '../StampContext'

/** Temperature, condition, humidity and wind, wherever the weather position puts them. */
export function WeatherValues(appearance: TextAppearance): ReactNode {
    const { content, surfaceType } = useStamp()
    const { weather } = content

    if (weather === null) {
        return null
    }
    const values: [StampIconName, string][] =
        weather === 'unavailable'
            ? [['thermometer', MISSING_VALUE]]
            : [
                  [weather.condition, weather.summary],
                  ['humidity', weather.humidity],
                  ['wind', weather.wind],
              ]

    // An icon would have no background of its own.
    if (surfaceType === 'highlight') {
        return (
            <StampText {...appearance}>
                {joinParts(values.map(([, text]) => text))}
            </StampText>
        )
    }
    return (
        <WrappingRow gap={1.6}>
            {values.map(([iconName, text]) => (
                <Row key={iconName} gap={0.7}>
                    <StampIcon name={iconName} colorRole="accent" />
                    <StampText {...appearance}>{text}</StampText>
                </Row>
            ))}
        </WrappingRow>
    )
}

export function InlineWeatherSlot(appearance: TextAppearance): ReactNode {
    const stamp = useStamp()

    return hasSlot(stamp, 'inlineWeather') && <WeatherValues {...appearance} />
}
