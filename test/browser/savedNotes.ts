import type { Page } from '@playwright/test'

export async function setSavedNotes(page: Page, texts: readonly string[]) {
    const notes = texts.map((text, order) => ({
        id: `note-${order}`,
        text,
        order,
        createdAt: '2027-01-08T09:00:00.000Z',
    }))
    await page.evaluate(
        (changes) =>
            window.trigpoint.dependencies.noteStore.updateState(changes),
        { notes },
    )
}

/** The sortable list ignores touches until it has switched its rows to absolute positions. */
export async function waitForSortableLayout(page: Page) {
    await page.waitForFunction(() => {
        const [firstHandle, secondHandle] = document.querySelectorAll(
            '[data-testid=note-drag-handle]',
        )
        let ancestor = firstHandle?.parentElement
        while (ancestor && secondHandle && !ancestor.contains(secondHandle)) {
            if (getComputedStyle(ancestor).position === 'absolute') {
                return true
            }
            ancestor = ancestor.parentElement
        }
        return false
    })
}
