import { test } from '../browser/fixtures'

test('settings and its sub-screens', async ({ app, page }) => {
    await app.open('/settings', {
        settings: {
            coordFormat: 'mgrs',
            directoryRule: 'project',
            projectName: 'Bridge',
            fileNamePattern: '{project}_{seq}',
            autoReminderOn: true,
        },
    })
    await app.captureState('settings/top')

    await page.getByRole('button', { name: 'Altitude' }).click()
    await app.captureState('settings/altitude')
    await page.getByRole('radio', { name: 'Above sea level' }).click()

    await page.getByRole('button', { name: 'About' }).scrollIntoViewIfNeeded()
    await app.captureState('settings/bottom')

    await app.pushRoute('/settings/file-name')
    await app.captureState('settings/file-name')
    await page
        .getByRole('textbox', { name: 'Name pattern' })
        .fill('{site}_{seq}')
    await app.captureState('settings/file-name-invalid')

    await app.pushRoute('/settings/directory-rule')
    await page.getByRole('radio', { name: 'Custom folder' }).click()
    await app.captureState('settings/directory-rule')
    await page.getByRole('button', { name: 'Folder name' }).click()
    await page.getByRole('textbox', { name: 'Folder name' }).fill('..')
    await page.getByRole('button', { name: 'Save' }).click()
    await app.captureState('settings/directory-name-invalid')
    await page.getByRole('button', { name: 'Cancel' }).click()

    for (const route of ['settings/language', 'about', 'privacy', 'licenses']) {
        await app.pushRoute(`/${route}`)
        await page.getByRole('progressbar').waitFor({ state: 'hidden' })
        await app.captureState(`settings/${route.replace('settings/', '')}`)
    }
})

test('purchase results', async ({ app, page }) => {
    await app.open('/settings/remove-ads')
    await app.captureState('settings/purchase-offer')
    await page.getByRole('button', { name: 'Restore purchase' }).click()
    await app.captureState('settings/purchase-nothing-to-restore')

    for (const purchaseResult of [
        'cancelled',
        'failed',
        'purchased',
    ] as const) {
        await app.updateSimulator({ billing: { purchaseResult } })
        await page.getByRole('button', { name: 'Remove ads' }).click()
        await app.captureState(`settings/purchase-${purchaseResult}`)
    }
})

test('restored purchase', async ({ app, page }) => {
    await app.open('/settings/remove-ads', {
        simulator: { billing: { restoreResult: 'restored' } },
    })
    await page.getByRole('button', { name: 'Restore purchase' }).click()
    await app.captureState('settings/purchase-restored')
})
