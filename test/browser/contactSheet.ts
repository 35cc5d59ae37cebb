import type { Locator, Page } from '@playwright/test'
import type { Language } from '../../src/domain/languages'
import type { AppDriver } from './appDriver'

export const ORIENTATIONS = ['portrait', 'landscape'] as const

/** Large enough for the sheet in either orientation. */
const VIEWPORT = { width: 3000, height: 3200 }

interface SheetOptions {
    /** A key of `STAMP_CASES`. */
    readonly caseName: string
    readonly orientation?: (typeof ORIENTATIONS)[number]
    readonly language?: Language
}

export async function openContactSheet(app: AppDriver, page: Page) {
    await app.open('/?contactSheet')
    await page.setViewportSize(VIEWPORT)
}

/** Resolves with the sheet once it shows the given case and its images have loaded. */
export async function selectSheet(
    page: Page,
    { caseName, orientation = 'portrait', language = 'en' }: SheetOptions,
): Promise<Locator> {
    await page.getByLabel('Case').selectOption(caseName)
    await page.getByLabel('Orientation').selectOption(orientation)
    await page.getByLabel('Language').selectOption(language)
    const sheet = page.getByTestId('contact-sheet')
    await sheet.evaluate((element) =>
        Promise.allSettled(
            [...element.querySelectorAll('img')].map((image) => image.decode()),
        ),
    )
    return sheet
}
