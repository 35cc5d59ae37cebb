import { expect, test } from '../browser/fixtures'
import { setSavedNotes, waitForSortableLayout } from '../browser/savedNotes'
import { dragElement } from '../browser/touch'

test('the order of a dragged note survives a restart', async ({
    app,
    page,
}) => {
    await app.open('/notes')
    await setSavedNotes(page, ['Pump 3', 'Before repair', 'After repair'])
    const firstHandle = page.getByTestId('note-drag-handle').first()
    await waitForSortableLayout(page)

    await dragElement(firstHandle, { x: 0, y: 170 })
    await expect
        .poll(() =>
            page.evaluate(() =>
                window.trigpoint.dependencies.keyValueStorage.getItem('notes'),
            ),
        )
        .toMatch(/After repair.*Pump 3/)
    await app.reload()

    await expect(page.getByRole('checkbox')).toContainText([
        'Before repair',
        'After repair',
        'Pump 3',
    ])
})
