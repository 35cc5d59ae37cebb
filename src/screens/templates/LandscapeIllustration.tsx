import { useId, type ReactNode } from 'react'
import Svg, {
    Circle,
    Defs,
    LinearGradient,
    Path,
    Rect,
    Stop,
} from 'react-native-svg'
import type { PixelSize } from '../../domain/photo'

/** Back to front: clouds, two mountain ranges, two hills, a track and a survey pillar. */
const SHAPES = [
    {
        fill: '#FFFFFFB3',
        path: 'M28 78h74a9 9 0 0 0-12-13 17 17 0 0 0-32-5 13 13 0 0 0-19 7 7 7 0 0 0-11 11zM196 52h58a8 8 0 0 0-11-10 14 14 0 0 0-26-3 11 11 0 0 0-21 13z',
    },
    {
        fill: '#9DBBD0',
        path: 'M0 178l42-40 26 20 48-54 50 58 26-18 44 38 30-26 34 24v90H0z',
    },
    { fill: '#F4F9FC', path: 'M116 104l19 22-11-4-7 9-8-9-13 4z' },
    { fill: '#6F9CA8', path: 'M0 204l56-26 52 24 58-20 64 28 70-24v100H0z' },
    { fill: '#7FB069', path: 'M0 232c60-24 110-14 160 0s100 4 140-14v182H0z' },
    {
        fill: '#548C4F',
        path: 'M0 300c70-10 130-58 210-58 34 0 64 8 90 20v138H0z',
    },
    { fill: '#3B6E42', path: 'M0 330c90-24 190 30 300-6v76H0z' },
    {
        fill: '#D9C59A',
        path: 'M70 400c10-50 84-62 84-96 0-24 22-44 48-56h8c-22 14-36 32-32 56 6 44-40 56-36 96z',
    },
    { fill: '#F3F0E7', path: 'M196 248l6-46h14l2 46z' },
    { fill: '#BDB8AA', path: 'M218 248l-2-46h5l7 44z' },
    { fill: '#4A4F4E', path: 'M206 198h11v4h-11z' },
]

export function LandscapeIllustration({ width, height }: PixelSize): ReactNode {
    const gradientId = useId()

    return (
        <Svg
            width={width}
            height={height}
            viewBox="0 0 300 400"
            preserveAspectRatio="xMidYMid slice"
        >
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor="#6DB3E3" />
                    <Stop offset="0.5" stopColor="#F3F1E2" />
                </LinearGradient>
            </Defs>
            <Rect width={300} height={400} fill={`url(#${gradientId})`} />
            <Circle cx={238} cy={118} r={20} fill="#FFF6D6" />
            {SHAPES.map(({ fill, path }) => (
                <Path key={fill} d={path} fill={fill} />
            ))}
        </Svg>
    )
}
