import { useState } from 'react'
import type { MarkupColor, MarkupShape } from '../../domain/markup'

export const MARKUP_TOOLS = [
    'arrow',
    'circle',
    'freehand',
    'text',
    'select',
] as const

export type MarkupTool = (typeof MARKUP_TOOLS)[number]

export interface MarkupEditorState {
    readonly shapes: MarkupShape[]
    readonly hasChanges: boolean
    readonly tool: MarkupTool
    readonly color: MarkupColor
    /** Non-null only while `tool` is `select`. */
    readonly selectedIndex: number | null
    readonly selectTool: (tool: MarkupTool) => void
    readonly selectColor: (color: MarkupColor) => void
    readonly selectShape: (index: number | null) => void
    /** Replaces the shape at `index`, or appends `shape` if `index` is `shapes.length`. */
    readonly putShape: (index: number, shape: MarkupShape) => void
    readonly removeShape: (index: number) => void
    readonly undoChange: () => void
}

export function replaceShape(
    shapes: readonly MarkupShape[],
    index: number,
    shape: MarkupShape,
): MarkupShape[] {
    return [...shapes.slice(0, index), shape, ...shapes.slice(index + 1)]
}

export function useMarkupEditor(
    initialShapes: MarkupShape[],
): MarkupEditorState {
    // One entry per change, so that undo is a pop.
    const [history, setHistory] = useState<MarkupShape[][]>([])
    const [tool, setTool] = useState<MarkupTool>('arrow')
    const [color, setColor] = useState<MarkupColor>('red')
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null)
    const shapes = history.at(-1) ?? initialShapes

    return {
        shapes,
        hasChanges: history.length > 0,
        tool,
        color,
        selectedIndex,
        selectColor: setColor,
        selectTool: (nextTool) => {
            setTool(nextTool)
            const selectsLastShape = nextTool === 'select' && shapes.length > 0
            setSelectedIndex(selectsLastShape ? shapes.length - 1 : null)
        },
        selectShape: (index) => {
            setTool('select')
            setSelectedIndex(index)
        },
        putShape: (index, shape) => {
            if (shape !== shapes[index]) {
                setHistory([...history, replaceShape(shapes, index, shape)])
            }
        },
        removeShape: (removedIndex) => {
            setHistory([
                ...history,
                shapes.filter((_, index) => index !== removedIndex),
            ])
            setSelectedIndex(null)
        },
        undoChange: () => {
            setHistory(history.slice(0, -1))
            setSelectedIndex(null)
        },
    }
}
