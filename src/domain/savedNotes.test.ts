import { applySavedNoteText } from './savedNotes'

const NOTES = [{ text: 'Before repair' }, { text: 'After repair' }]

describe('applySavedNoteText', () => {
    it.each([
        ['fills an empty draft', '', 'After repair'],
        ['replaces another saved note', 'Before repair', 'After repair'],
        ['clears the same note', 'After repair', ''],
        ['appends to typed text', 'Pump 3', 'Pump 3 · After repair'],
    ])('%s', (_behavior, draftText, expected) => {
        expect(applySavedNoteText(draftText, 'After repair', NOTES)).toBe(
            expected,
        )
    })
})
