import type { ReactNode } from 'react'
import { TextColumn } from '../primitives/flexContainers'
import { hasWeatherAt } from '../slotPresence'
import { useStamp } from '../StampContext'
import { WeatherWidget } from './WeatherWidget'

export function WeatherStrip(): ReactNode {
    const stamp = useStamp()

    return (
        hasWeatherAt(stamp, 'bottom_strip') && (
            <TextColumn alignment="center">
                <WeatherWidget isFullBleed />
            </TextColumn>
        )
    )
}
