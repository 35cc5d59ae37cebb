import { expect, test } from '../browser/fixtures'

test('template picker', async ({ app, page }) => {
    test.slow()
    await app.open('/templates', { settings: { permanentNote: 'Site A' } })
    await expect(page.getByTestId('template-grid')).toContainText(
        'Bridge Street',
    )
    await app.captureState('templates/default')

    for (const name of ['Top left', 'Top right', 'Bottom']) {
        await page.getByRole('radio', { name }).click()
        await app.captureState(
            `templates/weather-${name.toLowerCase().replace(' ', '-')}`,
        )
    }
    for (const name of [
        'Weather',
        'Map',
        'Bearing',
        'Altitude',
        'Date',
        'Location',
        'Time',
    ]) {
        await page.getByRole('button', { name, exact: true }).click()
        await app.captureState(`templates/${name.toLowerCase()}-off`)
        await page.getByRole('button', { name, exact: true }).click()
    }
})

test('template picker without providers', async ({ app, page }) => {
    await app.open('/templates', {
        simulator: { providers: { configured: 'none' } },
    })
    await expect(page.getByTestId('template-grid')).toContainText('51.500700')
    await app.captureState('templates/no-providers')
})

test('template picker over the latest photo', async ({ app, page }) => {
    await app.open('/templates', {
        samples: { photoCount: 1 },
        settings: { templateLayout: { x: 0.5, y: 0.5, scale: 1.2 } },
    })
    await page.getByRole('radio', { name: 'Big Clock' }).click()
    await app.captureState('templates/moved')

    await page.getByRole('button', { name: 'Reset position and size' }).click()
    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible()
    await app.captureState('templates/reset')
})
