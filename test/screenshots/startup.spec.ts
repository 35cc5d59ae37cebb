import { expect, test } from '../browser/fixtures'

test('unreadable stored data', async ({ app, page }) => {
    await app.open('/gallery')
    await page.evaluate(() =>
        window.trigpoint.dependencies.keyValueStorage.setItem('notes', '{'),
    )
    await app.reload()
    await expect(page.getByText('could not be read')).toBeVisible()
    await app.captureState('startup/unreadable-data')
})

test('unexpected error', async ({ app, page }) => {
    await app.open('/gallery')
    await page.evaluate(() => {
        Object.assign(window.trigpoint.dependencies.fileSystem, {
            getAvailableBytes: () => {
                throw new Error('Simulated getAvailableBytes failure')
            },
        })
    })
    await app.pushRoute('/backup')
    await expect(page.getByText('Something went wrong')).toBeVisible()
    await app.captureState('startup/error')
})
