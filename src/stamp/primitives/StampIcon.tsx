import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useStamp } from '../StampContext'
import type { ColorRole } from './StampText'

const RAIN_CLOUD_PATH =
    'M7 15a4 4 0 1 1 .6-7.95A5.5 5.5 0 0 1 18 8.04 3.5 3.5 0 0 1 17.5 15'

/** Stroked paths on a 24 × 24 grid. Unlike an icon font, they need no loading before a capture. */
const ICON_PATHS = {
    dateTime: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7v5l3.5 2',
    position:
        'M12 5a7 7 0 1 0 0 14 7 7 0 0 0 0-14zM12 10.5a1.5 1.5 0 1 0 0 3 1.5 1.5 0 0 0 0-3zM12 2v3M12 19v3M2 12h3M19 12h3',
    address:
        'M12 22s7-6.5 7-12.5a7 7 0 0 0-14 0C5 15.5 12 22 12 22zM12 7.5a2 2 0 1 0 0 4 2 2 0 0 0 0-4z',
    altitude: 'M2 19 9 6l4.5 8 3-4L22 19z',
    bearing: 'M12 3l7 18-7-4.5L5 21z',
    notes: 'M5 3h9l5 5v13H5zM9 12h6M9 16h6',
    helmet: 'M2 19h20M4 19v-3a8 8 0 0 1 6-7.75M20 19v-3a8 8 0 0 0-6-7.75M10 13V6h4v7',
    humidity: 'M12 3s6.5 7 6.5 11.5a6.5 6.5 0 0 1-13 0C5.5 10 12 3 12 3z',
    wind: 'M3 8h7a2.5 2.5 0 1 0-2.3-3.5M3 12h15a3 3 0 1 0-2.8-4M3 16h11a2.5 2.5 0 1 1-2.3 3.5',
    thermometer: 'M10 14.5V4a2 2 0 0 1 4 0v10.5a4 4 0 1 1-4 0z',
    clear: 'M12 8a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.4 1.4M17.6 17.6 19 19M5 19l1.4-1.4M17.6 6.4 19 5',
    partly_cloudy:
        'M9 21a3.5 3.5 0 1 1 .5-6.96A4.8 4.8 0 0 1 18.8 15 3 3 0 0 1 18.5 21zM5.6 11.5a3.6 3.6 0 1 1 6.5-3.6M8.5 2v.6M2 9h.4M3.6 4.2l.4.4M13.6 4.2l-.4.4',
    cloudy: 'M7 19a4.5 4.5 0 1 1 .5-8.97A5.5 5.5 0 0 1 18 11a4 4 0 0 1 0 8z',
    fog: 'M4 6h16M2 10h16M6 14h16M4 18h16',
    drizzle: `${RAIN_CLOUD_PATH}zM8 19v.4M12 20.5v.4M16 19v.4`,
    rain: `${RAIN_CLOUD_PATH}zM8 18.5 7 22M12.5 18.5l-1 3.5M17 18.5 16 22`,
    snow: 'M12 2v20M3.3 7l17.4 10M3.3 17 20.7 7M9 3.5l3 2.5 3-2.5M9 20.5l3-2.5 3 2.5',
    thunderstorm: `${RAIN_CLOUD_PATH}M13 11l-3 5.5h4.5L11.5 22`,
}

export type StampIconName = keyof typeof ICON_PATHS

interface StampIconProps {
    readonly name: StampIconName
    /** In stamp units. */
    readonly size?: number
    readonly colorRole?: ColorRole
}

export function StampIcon({
    name,
    size = 3.2,
    colorRole = 'text',
}: StampIconProps): ReactNode {
    const { palette, unit } = useStamp()

    return (
        <View>
            <Svg width={size * unit} height={size * unit} viewBox="0 0 24 24">
                <Path
                    d={ICON_PATHS[name]}
                    fill="none"
                    stroke={palette[colorRole]}
                    strokeWidth={2}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </View>
    )
}
