import { subDays } from 'date-fns/subDays'
import { expect, test } from '../browser/fixtures'

test('recycle bin', async ({ app, page }) => {
    const overrides = [0, 0, 6, 18, 29].map((ageInDays, index) => ({
        fileName: `Bridge_${12 - index}`,
        directoryName: 'Bridge',
        deletedAt: subDays(new Date(), ageInDays).toISOString(),
    }))
    await app.open('/recycle-bin', {
        samples: { photoCount: overrides.length, stampedCount: 0, overrides },
    })
    await app.captureState('recycle-bin/list')

    await page.getByRole('checkbox').first().click()
    await app.captureState('recycle-bin/selection')

    await page.getByRole('button', { name: 'Delete forever' }).click()
    await app.captureState('recycle-bin/confirm-delete')
    await page
        .getByRole('dialog')
        .getByRole('button', { name: 'Cancel' })
        .click()
    await page.getByRole('button', { name: 'Cancel selection' }).click()

    await page.getByRole('button', { name: 'Empty bin' }).click()
    await app.captureState('recycle-bin/confirm-empty')

    await page
        .getByRole('dialog')
        .getByRole('button', { name: 'Delete' })
        .click()
    await expect(page.getByText('The recycle bin is empty')).toBeVisible()
    await app.captureState('recycle-bin/empty')
})
