import { expect, test } from '../browser/fixtures'

test('drawer, backup and storage', async ({ app, page }) => {
    await app.open('/gallery', {
        samples: { photoCount: 14, stampedCount: 1 },
        simulator: { permissions: { mediaLibrary: 'blocked' } },
    })
    await page.getByRole('button', { name: 'Open menu' }).click()
    await expect(page.getByText('Licences')).toBeVisible()
    await app.captureState('navigation/drawer')

    await page.getByRole('button', { name: 'Backup and storage' }).click()
    await expect(page.getByText('used by photos')).toBeVisible()
    await app.captureState('backup/overview')

    await page.getByRole('button', { name: 'Restore from a backup' }).click()
    await expect(page.getByText('has no Trigpoint backup')).toBeVisible()
    await app.captureState('backup/not-found')
    await page.getByRole('button', { name: 'OK' }).click()

    await page.getByRole('button', { name: 'Back up to a folder' }).click()
    await expect(page.getByText('Backup complete')).toBeVisible()
    await app.captureState('backup/done')
    await page.getByRole('button', { name: 'OK' }).click()

    await page.getByRole('button', { name: 'Remove originals' }).click()
    await expect(page.getByText('The stamped photos stay')).toBeVisible()
    await app.captureState('backup/remove-originals')
    await page.getByRole('button', { name: 'Cancel' }).click()

    await page.getByRole('switch', { name: 'Copy new photos' }).click()
    await expect(page.getByText('not allowed to add photos')).toBeVisible()
    await app.captureState(
        'backup/gallery-denied',
        page.getByRole('button', { name: 'Open settings' }),
    )
})
