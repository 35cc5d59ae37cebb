import { expect, test } from '../browser/fixtures'
import { getCenter } from '../browser/locators'
import { setSavedNotes } from '../browser/savedNotes'
import { moveTouches } from '../browser/touch'

const SAVED_NOTES = [
    'Pump 3',
    'Before repair',
    'After repair',
    'Crack wider than 2 mm',
    'Rebar checked',
]
const LONGEST_NOTE =
    'Seal on the outlet flange is weeping and two bolts are corroded. '
        .repeat(4)
        .slice(0, 200)

test('note sheet and picker', async ({ app, page }) => {
    await app.open('/', {
        settings: { projectName: 'Bridge', permanentNote: 'Site A' },
    })
    const noteField = page.getByRole('textbox', { name: 'Note for this photo' })
    await page.getByRole('button', { name: 'Take photo' }).click()
    await expect(noteField).toBeInViewport()
    await app.captureState('notes/sheet-empty')

    await setSavedNotes(page, SAVED_NOTES)
    await page.getByRole('button', { name: 'Pump 3' }).click()
    await noteField.focus()
    await app.captureState('notes/sheet-editing')

    await noteField.fill(LONGEST_NOTE)
    await app.captureState('notes/sheet-at-limit')

    await noteField.fill(`${LONGEST_NOTE}on`)
    await app.captureState('notes/sheet-over-limit')

    await page.getByRole('button', { name: 'Skip' }).click()
    await page.getByRole('button', { name: 'Discard' }).click()
    await page.getByRole('button', { name: 'Note', exact: true }).click()
    await expect(page.getByRole('radio', { name: 'No note' })).toBeInViewport()
    await app.captureState('notes/picker')
})

test('notes screen', async ({ app, page }) => {
    await app.open('/notes')
    await expect(page.getByText('No saved notes yet')).toBeVisible()
    await app.captureState('notes/empty')

    await setSavedNotes(page, [...SAVED_NOTES, LONGEST_NOTE])
    await page.getByRole('button', { name: 'Add a permanent note' }).click()
    await page.getByRole('textbox', { name: 'Note' }).fill('Site A')
    await app.captureState('notes/editing')

    await page.getByRole('button', { name: 'Save' }).click()
    await page.getByRole('checkbox', { name: 'Before repair' }).click()
    await app.captureState('notes/list')

    const start = await getCenter(page.getByTestId('note-drag-handle').first())
    const endTouches = await moveTouches(page, [
        { start, translation: { x: 0, y: 100 } },
    ])
    await app.captureState('notes/reordering')
    await endTouches()

    await page
        .getByRole('button', { name: 'Options for Rebar checked' })
        .click()
    await app.captureState('notes/options')
})
