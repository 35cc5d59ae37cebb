import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { createGestureController } from 'react-native-gesture-handler/jest-utils'
import { pressButton } from '../../../test/actions/userActions'
import { buildPhoto } from '../../../test/builders/photos'
import {
    advanceTime,
    renderApp,
    type RenderedApp,
} from '../../../test/harness/renderApp'
import type { Point } from '../../domain/markup'
import { getMarkupPath, getOriginalPath } from '../../domain/storagePaths'
import { readMarkup } from '../../workflows/library/readMarkup'

/** Opens the editor with a canvas of 300 x 400 dp. */
async function openEditor() {
    await act(() => {
        router.push('/markup/pier')
    })
    await fireEvent(await screen.findByTestId('markup-viewport'), 'layout', {
        nativeEvent: { layout: { width: 360, height: 400 } },
    })
}

async function renderEditor() {
    const app = await renderApp({
        route: '/reports',
        photos: [buildPhoto({ id: 'pier', dynamicNote: 'North pier' })],
    })
    await openEditor()
    return app
}

async function dragOnCanvas(start: Point, middle: Point, end: Point) {
    await act(() => {
        const gesture = createGestureController('markup-pan')
        gesture.begin(start)
        gesture.activate(start)
        gesture.update(middle)
        gesture.end(end)
    })
}

function drawDiagonal() {
    return dragOnCanvas(
        { x: 75, y: 100 },
        { x: 120, y: 120 },
        { x: 150, y: 200 },
    )
}

async function activateCanvas() {
    await fireEvent(
        screen.getByRole('button', { name: /^Use this tool/ }),
        'accessibilityAction',
        { nativeEvent: { actionName: 'activate' } },
    )
}

async function selectOption({ user }: RenderedApp, name: string) {
    await user.press(screen.getByRole('radio', { name }))
}

async function saveShapes({ user, dependencies }: RenderedApp) {
    await pressButton(user, 'Save')
    await advanceTime()
    return (await readMarkup(dependencies, 'pier'))?.shapes
}

describe('MarkupScreen', () => {
    const start = { x: 0.25, y: 0.25 }
    const end = { x: 0.5, y: 0.5 }

    it.each([
        ['Arrow', { type: 'arrow', start, end }],
        ['Circle', { type: 'circle', start, end }],
        ['Pen', { type: 'freehand', points: [start, { x: 0.4, y: 0.3 }, end] }],
    ])(
        'stores a drag with the %s tool in fractions of the photo',
        async (toolLabel, expectedShape) => {
            const app = await renderEditor()
            await selectOption(app, toolLabel)
            await selectOption(app, 'Yellow')

            await drawDiagonal()

            expect(await saveShapes(app)).toEqual([
                { ...expectedShape, color: 'yellow' },
            ])
        },
    )

    it('draws text beneath the stamp of the saved photo', async () => {
        const app = await renderEditor()
        await selectOption(app, 'Text')
        await activateCanvas()
        await app.user.paste(screen.getByDisplayValue(''), 'Hairline crack')
        await fireEvent(
            screen.getByDisplayValue('Hairline crack'),
            'submitEditing',
        )

        await saveShapes(app)

        expect(app.capturedStamps.at(-1)?.text).toMatch(
            /^Hairline crack\n[^]*North pier/,
        )
    })

    it('leaves the original file unchanged', async () => {
        const app = await renderEditor()
        const originalHash = await app.services.fileSystem.hashFile(
            getOriginalPath('pier'),
        )
        await drawDiagonal()

        await saveShapes(app)

        expect(app.capturedStamps).toHaveLength(1)
        expect(
            await app.services.fileSystem.hashFile(getOriginalPath('pier')),
        ).toBe(originalHash)
    })

    it('undoes the last shape', async () => {
        const app = await renderEditor()
        await drawDiagonal()
        await selectOption(app, 'Circle')
        await drawDiagonal()

        await pressButton(app.user, 'Undo')

        expect(await saveShapes(app)).toMatchObject([{ type: 'arrow' }])
    })

    it('moves a shape that was saved earlier', async () => {
        const app = await renderEditor()
        await drawDiagonal()
        await saveShapes(app)
        await openEditor()
        await selectOption(app, 'Move')

        await dragOnCanvas(
            { x: 150, y: 200 },
            { x: 150, y: 250 },
            { x: 150, y: 300 },
        )

        expect(await saveShapes(app)).toMatchObject([
            { start: { x: 0.25, y: 0.5 }, end: { x: 0.5, y: 0.75 } },
        ])
    })

    it('adds and moves a shape without dragging', async () => {
        const app = await renderEditor()

        await activateCanvas()
        await selectOption(app, 'Move')
        await pressButton(app.user, 'Move right')

        expect(await saveShapes(app)).toMatchObject([
            { type: 'arrow', end: { x: 0.53, y: 0.5 } },
        ])
    })

    it('clears hasMarkup when the only shape is removed', async () => {
        const app = await renderEditor()
        await drawDiagonal()
        await saveShapes(app)
        await openEditor()

        await pressButton(app.user, 'All marks')
        await pressButton(app.user, 'Remove mark 1')
        await saveShapes(app)

        expect(app.dependencies.photoStore.getPhoto('pier')).toMatchObject({
            hasMarkup: false,
            renderedRevision: 3,
        })
    })

    it.each([
        ['Cancel', '/markup/pier'],
        ['Discard', '/reports'],
    ])(
        'after %s in the discard dialog has the route %s',
        async (buttonLabel, expectedPathname) => {
            const { user, getPathname } = await renderEditor()
            await drawDiagonal()

            await pressButton(user, 'Back')
            await pressButton(user, buttonLabel)

            expect(getPathname()).toBe(expectedPathname)
        },
    )

    it('keeps the drawing after a failed save', async () => {
        const app = await renderEditor()
        await drawDiagonal()
        const writeFile = jest
            .spyOn(app.services.fileSystem, 'writeFile')
            .mockRejectedValue(new Error('ENOSPC'))

        await saveShapes(app)
        writeFile.mockRestore()

        expect(screen.getByText(/^That did not work/)).toBeOnTheScreen()
        expect(await saveShapes(app)).toHaveLength(1)
    })

    it('explains that a photo without an original cannot be marked up', async () => {
        await renderApp({
            route: '/markup/pier',
            photos: [buildPhoto({ id: 'pier', originalPath: null })],
        })

        expect(
            screen.getByText('This photo cannot be marked up'),
        ).toBeOnTheScreen()
    })

    it('opens no editor when the original file is missing', async () => {
        await renderApp({
            route: '/markup/pier',
            seedData: ({ photoStore }) =>
                photoStore.addPhotos([buildPhoto({ id: 'pier' })]),
        })

        expect(
            screen.getByText('This photo cannot be marked up'),
        ).toBeOnTheScreen()
    })

    it('reports an unreadable markup file', async () => {
        await renderApp({
            route: '/markup/pier',
            photos: [buildPhoto({ id: 'pier', hasMarkup: true })],
            seedData: ({ fileSystem }) =>
                fileSystem.writeFile(getMarkupPath('pier'), '{'),
        })

        expect(
            await screen.findByText(
                'The markup of this photo could not be read',
            ),
        ).toBeOnTheScreen()
    })
})
