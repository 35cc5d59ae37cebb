import { useRef, useState } from 'react'
import {
    useCompetingGestures,
    usePanGesture,
    useTapGesture,
} from 'react-native-gesture-handler'
import type { Point } from '../../domain/markup'
import type { Drag } from '../../domain/markupDrawing'
import { clampPoint } from '../../domain/markupTransforms'
import type { PixelSize } from '../../domain/photo'

const MIN_DRAG_DISTANCE_DP = 6

interface CanvasCallbacks {
    readonly onTap: (point: Point) => void
    readonly onDragEnd: (drag: Drag) => void
}

interface CanvasGesture {
    readonly gesture: ReturnType<typeof useCompetingGestures>
    readonly activeDrag: Drag | null
}

/** Reports taps and drags on a view of `size`, in fractions of that size. */
export function useCanvasGesture(
    size: PixelSize,
    { onTap, onDragEnd }: CanvasCallbacks,
): CanvasGesture {
    const [activeDrag, setActiveDrag] = useState<Drag | null>(null)
    // A fast drag delivers several events before the next render, so the callbacks cannot read `activeDrag`.
    const dragRef = useRef<Drag | null>(null)

    function convertToFractions({ x, y }: Point): Point {
        return clampPoint({ x: x / size.width, y: y / size.height })
    }

    const panGesture = usePanGesture({
        testID: 'markup-pan',
        disableReanimated: true,
        maxPointers: 1,
        minDistance: MIN_DRAG_DISTANCE_DP,
        onBegin: (event) => {
            const start = convertToFractions(event)
            dragRef.current = { start, path: [], end: start }
        },
        onUpdate: (event) => {
            if (dragRef.current) {
                const { start, path } = dragRef.current
                const end = convertToFractions(event)
                setActiveDrag({ start, path, end })
                dragRef.current = { start, path: [...path, end], end }
            }
        },
        onDeactivate: (event) => {
            if (dragRef.current && !event.canceled) {
                onDragEnd({
                    ...dragRef.current,
                    end: convertToFractions(event),
                })
            }
            setActiveDrag(null)
        },
    })
    const tapGesture = useTapGesture({
        disableReanimated: true,
        onActivate: (event) => {
            onTap(convertToFractions(event))
        },
    })

    return { gesture: useCompetingGestures(panGesture, tapGesture), activeDrag }
}
