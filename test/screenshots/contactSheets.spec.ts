import type { Locator } from '@playwright/test'
import { basename, extname } from 'node:path'
import { STAMP_CASES } from '../../dev/contactSheet/stampCases'
import {
    openContactSheet,
    ORIENTATIONS,
    selectSheet,
} from '../browser/contactSheet'
import { expect, test } from '../browser/fixtures'

const OUTPUT_DIRECTORY = 'screenshots/contact-sheets'
const REVIEW_LANGUAGES = ['ar', 'ta', 'ml', 'de', 'zh'] as const

/** Comma-separated image files. Each gets an additional sheet. */
const photoPaths = process.env.CONTACT_SHEET_PHOTOS?.split(',') ?? []

async function saveSheet(sheet: Locator, name: string) {
    await expect(sheet.getByTestId('stamp-overlay')).toHaveCount(36)
    await sheet.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.jpg`,
        quality: 92,
    })
}

test.use({ deviceScaleFactor: 1, isMobile: false })

test.beforeEach(({ app, page }) => openContactSheet(app, page))

for (const orientation of ORIENTATIONS) {
    test(`contact sheets, ${orientation}`, async ({ page }) => {
        test.slow()
        for (const caseName of Object.keys(STAMP_CASES)) {
            const sheet = await selectSheet(page, { caseName, orientation })
            await saveSheet(sheet, `${caseName}-${orientation}`)
        }
    })
}

test('contact sheets in other languages', async ({ page }) => {
    for (const language of REVIEW_LANGUAGES) {
        const sheet = await selectSheet(page, {
            caseName: 'weather-top-right',
            language,
        })
        await saveSheet(sheet, `language-${language}`)
    }
})

for (const photoPath of photoPaths) {
    test(`contact sheet over ${photoPath}`, async ({ page }) => {
        await page.getByLabel('Photo').setInputFiles(photoPath)
        const sheet = await selectSheet(page, { caseName: 'full' })
        const name = basename(photoPath, extname(photoPath))
        await saveSheet(sheet, `photo-${name}`)
    })
}
