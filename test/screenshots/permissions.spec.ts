import { expect, test } from '../browser/fixtures'

test('permissions screen', async ({ app, page }) => {
    await app.openFirstLaunch()
    await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible()
    await app.captureState('permissions/first-launch')

    await page.getByRole('button', { name: 'Allow: Camera' }).click()
    await app.captureState('permissions/partly-granted')

    await app.updateSimulator({
        permissions: { location: 'blocked', notifications: 'blocked' },
    })
    await expect(
        page.getByRole('button', { name: 'Open settings: Location' }),
    ).toBeVisible()
    await app.captureState('permissions/permanently-denied')
})
