import type { ReactNode } from 'react'
import { WeatherValues } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'
import { Surface, type SurfaceProps } from './Surface'

/** The weather on a surface of its own, for every weather position except `inline`. */
export function WeatherWidget(
    props: Pick<SurfaceProps, 'isFullBleed' | 'palette'>,
): ReactNode {
    const { weatherLayout } = useStamp().snapshot.stampSettings

    return (
        <Surface
            testID={`stamp-weather-${weatherLayout}`}
            padding="compact"
            {...props}
        >
            <WeatherValues />
        </Surface>
    )
}
