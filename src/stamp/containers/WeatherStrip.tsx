import type { ReactNode } from 'react'
import { TextColumn } from '../primitives/flexContainers'
import { WeatherValues } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'
import { Surface } from './Surface'

export function WeatherStrip(): ReactNode {
    const { content, snapshot } = useStamp()

    if (
        content.weather === null ||
        snapshot.stampSettings.weatherLayout !== 'bottom_strip'
    ) {
        return null
    }
    return (
        <Surface
            testID="stamp-weather-bottom_strip"
            isFullBleed
            padding="compact"
        >
            <TextColumn alignment="center">
                <WeatherValues />
            </TextColumn>
        </Surface>
    )
}
