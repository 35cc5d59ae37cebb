import { expect, test } from '../browser/fixtures'

test('gallery without photos', async ({ app, page }) => {
    await app.open('/gallery')
    await expect(page.getByText('No photos yet')).toBeVisible()
    await app.captureState('gallery/empty')

    await page.getByRole('button', { name: 'Pending sync' }).click()
    await app.captureState('gallery/empty-pending')

    await page.getByRole('button', { name: 'Imported' }).click()
    await app.captureState('gallery/empty-imported')

    await app.open('/gallery?project=Riverside')
    await app.captureState('gallery/empty-project')

    // Loading ends within a frame here, so the store is frozen in that state.
    await page.evaluate(() => {
        const library = { days: [], isFullyLoaded: false }
        Object.assign(window.trigpoint.dependencies.photoStore, {
            getState: () => library,
        })
    })
    await page.getByRole('button', { name: 'Show all photos' }).click()
    await expect(page.getByLabel('Loading')).toBeVisible()
    await app.captureState('gallery/loading')
})

test('gallery with photos', async ({ app, page }) => {
    await app.open('/gallery', {
        samples: {
            photoCount: 24,
            stampedCount: 3,
            overrides: [
                {},
                {},
                {},
                { source: 'imported' },
                {},
                { status: 'sync_failed' },
            ],
        },
    })
    await app.captureState('gallery/with-ad')

    await page.evaluate(async () => {
        const { installationStore, reminderStore } =
            window.trigpoint.dependencies
        await installationStore.updateState({ hasAdRemovalEntitlement: true })
        await reminderStore.updateState({
            reminders: [
                {
                    id: 'reminder',
                    photoId: 'sample-1',
                    fireAt: '2099-01-01T09:00:00.000Z',
                    soundId: 'chime',
                    notificationId: null,
                    state: 'scheduled',
                },
            ],
        })
    })
    await app.captureState('gallery')

    await page.getByRole('button', { name: 'Select photos' }).click()
    await page.getByTestId('photo-tile').nth(0).click()
    await page.getByTestId('photo-tile').nth(4).click()
    await expect(page.getByText('2 selected')).toBeVisible()
    await app.captureState('gallery/selection')

    await page.getByRole('button', { name: 'Move' }).click()
    await app.captureState('gallery/move')
    await page.getByRole('radio', { name: 'Bridge' }).click()
    await page.getByText('2 photos moved to Bridge').waitFor()
    await page
        .getByText('2 photos moved to Bridge')
        .waitFor({ state: 'hidden' })

    await page.getByRole('button', { name: 'Search photos' }).click()
    await page.getByPlaceholder('Search photos').fill('bridge')
    await app.captureState('gallery/search')
    await page.getByPlaceholder('Search photos').fill('culvert')
    await app.captureState('gallery/search-empty')
    await page.getByRole('button', { name: 'Close search' }).click()

    await page
        .getByRole('button', { name: 'Filter by project or folder' })
        .click()
    await app.captureState('gallery/filter-sheet')
    await page.getByRole('radio', { name: 'Grid survey' }).click()
    await app.captureState('gallery/project')

    await page.evaluate(() =>
        window.trigpoint.dependencies.photoStore.updatePhotos(
            ['sample-3'],
            (photo) => ({ ...photo, renderedRevision: 0 }),
        ),
    )
    await app.captureState('gallery/rendering')
})
