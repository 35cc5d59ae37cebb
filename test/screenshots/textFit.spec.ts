import type { Page } from '@playwright/test'
import { LANGUAGES } from '../../src/domain/languages'
import { expect, test } from '../browser/fixtures'
import { SMALL_PHONE } from '../browser/phones'
import { changeLanguage, waitForStableLayout } from '../browser/screenshots'
import { findTextFaults } from '../browser/textFaults'

/** The states with the narrowest text columns: a route, then the buttons to press. */
const STATES = [
    ['/'],
    ['/gallery', 'Select photos'],
    ['/photo/sample-1'],
    ['/markup/sample-1'],
    ['/reports', 'New report'],
    ['/settings'],
    ['/templates'],
    ['/sync-scan'],
    ['/backup'],
    ['/permissions'],
] as const

async function findFaultsInAllLanguages(page: Page): Promise<string[]> {
    const faults: string[] = []
    for (const language of LANGUAGES) {
        await changeLanguage(page, language)
        await waitForStableLayout(page)
        const languageFaults = await findTextFaults(page)
        faults.push(...languageFaults.map((fault) => `${language}: ${fault}`))
    }
    return faults
}

for (const [route, ...buttonNames] of STATES) {
    test(`${route} fits a small phone in every language`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize(SMALL_PHONE.viewport)
        await app.open(route, {
            samples: { photoCount: 6, stampedCount: 1 },
            simulator: { permissions: { notifications: 'blocked' } },
        })
        for (const name of buttonNames) {
            await page.getByRole('button', { name }).click()
        }

        expect(await findFaultsInAllLanguages(page)).toEqual([])
    })
}
