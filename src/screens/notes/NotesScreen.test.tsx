import { pressButton, seedSavedNotes } from '../../../test/actions/userActions'
import { screen } from '@testing-library/react-native'
import { advanceTime, renderApp } from '../../../test/harness/renderApp'

async function renderNotes(...texts: string[]) {
    const app = await renderApp({
        route: '/notes',
        seedData: seedSavedNotes(...texts),
    })
    return {
        ...app,
        getNoteTexts: () =>
            app.dependencies.noteStore.getState().notes.map(({ text }) => text),
        saveText: async (text: string) => {
            await app.user.paste(screen.getByLabelText('Note'), text)
            await pressButton(app.user, 'Save')
            await advanceTime()
        },
    }
}

describe('NotesScreen', () => {
    it('shows an empty message without saved notes', async () => {
        await renderNotes()

        expect(screen.getByText('No saved notes yet')).toBeOnTheScreen()
    })

    it('stores the permanent note', async () => {
        const { user, saveText, dependencies } = await renderNotes()

        await pressButton(user, /Add a permanent note/)
        await saveText('Site A')

        expect(dependencies.settingsStore.getState().permanentNote).toBe(
            'Site A',
        )
    })

    it('appends a new note', async () => {
        const { user, saveText, getNoteTexts } = await renderNotes('Pump 3')

        await pressButton(user, 'Add note')
        await saveText('Rebar checked')

        expect(getNoteTexts()).toEqual(['Pump 3', 'Rebar checked'])
    })

    it.each([
        ['a blank note', '  ', 'Write the note first.'],
        ['a duplicate', 'Pump 3', 'This note is already saved.'],
        [
            '201 graphemes',
            'a'.repeat(201),
            'Too long. The limit is 200 characters.',
        ],
    ])('rejects %s', async (_input, text, expectedMessage) => {
        const { user, saveText, getNoteTexts } = await renderNotes('Pump 3')

        await pressButton(user, 'Add note')
        await saveText(text)

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
        expect(getNoteTexts()).toEqual(['Pump 3'])
    })

    it('edits a note without changing its index', async () => {
        const { user, saveText, getNoteTexts } = await renderNotes(
            'A',
            'B',
            'C',
        )

        await pressButton(user, 'Options for B')
        await pressButton(user, 'Edit')
        await saveText('B2')

        expect(getNoteTexts()).toEqual(['A', 'B2', 'C'])
    })

    it.each([
        ['Move up', ['B', 'A', 'C']],
        ['Move down', ['A', 'C', 'B']],
    ])('reorders with "%s"', async (actionName, expectedTexts) => {
        const { user, getNoteTexts } = await renderNotes('A', 'B', 'C')

        await pressButton(user, 'Options for B')
        await pressButton(user, actionName)

        expect(getNoteTexts()).toEqual(expectedTexts)
    })

    it('selects a note with one tap', async () => {
        const { user } = await renderNotes('A', 'B')

        await user.press(screen.getByRole('checkbox', { name: 'B' }))

        expect(screen.getByRole('checkbox', { name: 'B' })).toBeChecked()
    })

    it('clears the selection with a second tap', async () => {
        const { user } = await renderNotes('A')
        await user.press(screen.getByRole('checkbox', { name: 'A' }))

        await user.press(screen.getByRole('checkbox', { name: 'A' }))

        expect(screen.getByRole('checkbox', { name: 'A' })).not.toBeChecked()
    })

    it('clears the selection when the selected note is deleted', async () => {
        const { user, dependencies } = await renderNotes('A')
        await user.press(screen.getByRole('checkbox', { name: 'A' }))

        await pressButton(user, 'Options for A')
        await pressButton(user, 'Delete')

        expect(dependencies.noteStore.getState()).toEqual({
            notes: [],
            selectedNoteId: null,
        })
    })

    it('restores the index and selection of a deleted note with Undo', async () => {
        const { user, getNoteTexts } = await renderNotes('A', 'B', 'C')
        await user.press(screen.getByRole('checkbox', { name: 'B' }))
        await pressButton(user, 'Options for B')
        await pressButton(user, 'Delete')

        await pressButton(user, 'Undo')
        await advanceTime()

        expect(getNoteTexts()).toEqual(['A', 'B', 'C'])
        expect(screen.getByRole('checkbox', { name: 'B' })).toBeChecked()
    })
})
