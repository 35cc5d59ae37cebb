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
