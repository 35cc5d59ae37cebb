import { render, screen } from '@testing-library/react-native'
import { MarkupLayer } from './MarkupLayer'

describe('MarkupLayer', () => {
    it.each(['arrow', 'circle'] as const)(
        'draws a full-frame %s on 12 megapixels with under 3 megapixels of Svg',
        async (type) => {
            await render(
                <MarkupLayer
                    width={4000}
                    height={3000}
                    markup={{
                        shapes: [
                            {
                                type,
                                color: 'red',
                                start: { x: 0, y: 0 },
                                end: { x: 1, y: 1 },
                            },
                        ],
                    }}
                />,
            )

            const pixelCount = screen.container
                .queryAll((element) => element.type.startsWith('RNSVGSvgView'))
                .reduce(
                    (sum, { props }) =>
                        sum + Number(props.width) * Number(props.height),
                    0,
                )

            expect(pixelCount).toBeGreaterThan(0)
            expect(pixelCount).toBeLessThan(3_000_000)
        },
    )
})
