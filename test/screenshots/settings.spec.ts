import { expect, test } from '../browser/fixtures'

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
    await expect(page.getByText('Coordinate format')).toBeVisible()
    await app.captureState('settings/top')

    await page.getByRole('button', { name: 'Altitude' }).click()
    await expect(page.getByText('Not shown')).toBeVisible()
    await app.captureState('settings/altitude')
    await page.getByRole('radio', { name: 'Above sea level' }).click()

    await page.getByRole('button', { name: 'Units' }).click()
    await app.captureState('settings/units')
    await page.getByRole('radio', { name: 'Metric' }).click()

    await expect(page.getByText('General')).toBeVisible()
    await app.captureState(
        'settings/bottom',
        page.getByRole('button', { name: 'About' }),
    )

    await app.pushRoute('/settings/file-name')
    await expect(page.getByText('Tap to add')).toBeVisible()
    await app.captureState('settings/file-name')
    await page
        .getByRole('textbox', { name: 'Name pattern' })
        .fill('{site}_{seq}')
    await expect(page.getByText('cannot be filled in')).toBeVisible()
    await app.captureState('settings/file-name-invalid')

    await app.pushRoute('/settings/directory-rule')
    await page.getByRole('radio', { name: 'Custom folder' }).click()
    await expect(page.getByText('Folder name')).toBeVisible()
    await app.captureState('settings/directory-rule')
    await page.getByRole('button', { name: 'Folder name' }).click()
    await page.getByRole('textbox', { name: 'Folder name' }).fill('..')
    await page.getByRole('button', { name: 'Save' }).click()
    await expect(page.getByText('at least one letter')).toBeVisible()
    await app.captureState('settings/directory-name-invalid')
    await page.getByRole('button', { name: 'Cancel' }).click()

    for (const [route, expectedText] of [
        ['settings/language', 'Same as the phone'],
        ['about', '© Mapbox'],
        ['privacy', 'What leaves the phone'],
        ['licenses', 'open-source software'],
    ] as const) {
        await app.pushRoute(`/${route}`)
        await expect(page.getByText(expectedText)).toBeVisible()
        await app.captureState(`settings/${route.replace('settings/', '')}`)
    }
})

test('purchase results', async ({ app, page }) => {
    await app.open('/settings/remove-ads')
    await expect(page.getByText('Trigpoint without ads')).toBeVisible()
    await app.captureState('settings/purchase-offer')
    await page.getByRole('button', { name: 'Restore purchase' }).click()
    await expect(page.getByText('no purchase to restore')).toBeVisible()
    await app.captureState('settings/purchase-nothing-to-restore')

    for (const [purchaseResult, expectedText] of [
        ['cancelled', 'Purchase cancelled'],
        ['failed', 'The store could not finish this'],
        ['purchased', 'Purchase complete'],
    ] as const) {
        await app.updateSimulator({ billing: { purchaseResult } })
        await page.getByRole('button', { name: 'Remove ads' }).click()
        await expect(page.getByText(expectedText)).toBeVisible()
        await app.captureState(`settings/purchase-${purchaseResult}`)
    }
})

test('restored purchase', async ({ app, page }) => {
    await app.open('/settings/remove-ads', {
        simulator: { billing: { restoreResult: 'restored' } },
    })
    await page.getByRole('button', { name: 'Restore purchase' }).click()
    await expect(page.getByText('Your purchase is restored')).toBeVisible()
    await app.captureState('settings/purchase-restored')
})
