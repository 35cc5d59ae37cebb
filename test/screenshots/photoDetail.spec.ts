import { expect, test } from '../browser/fixtures'

test('a stamped photo', async ({ app, page }) => {
    await app.open('/photo/sample-1', {
        samples: {
            photoCount: 2,
            stampedCount: 1,
            overrides: [
                {
                    fileName: 'Bridge_12',
                    directoryName: 'Bridge',
                    permanentNote: 'Site A',
                },
            ],
        },
    })
    await expect(page.getByText('Unchanged since it was saved')).toBeVisible()
    await app.captureState('photo-detail/stamped')

    await page.getByRole('button', { name: 'View full screen' }).click()
    await app.captureState('photo-detail/full-screen')
    await page.getByRole('button', { name: 'Zoom in' }).click()
    await app.captureState('photo-detail/zoomed')
    await page.getByRole('button', { name: 'Close' }).click()

    await app.captureState(
        'photo-detail/metadata',
        page.getByText('View original'),
    )
    await page.getByText('View original').click()
    await app.captureState('photo-detail/original')
    await page.getByRole('button', { name: 'Close' }).click()

    await page.getByRole('button', { name: 'Edit note' }).click()
    await app.captureState('photo-detail/edit-note')
    await page.getByRole('button', { name: 'Cancel' }).click()

    await page.getByRole('button', { name: 'More options' }).click()
    await app.captureState('photo-detail/menu')
})

test('photos in other states', async ({ app, page }) => {
    await app.open('/photo/unknown', {
        samples: {
            photoCount: 8,
            stampedCount: 2,
            overrides: [
                { status: 'pending_sync', address: null, weather: null },
                { location: null, address: null, weather: null },
                {
                    status: 'sync_failed',
                    syncFailure: { step: 'map', cause: 'timeout' },
                },
                {
                    source: 'imported',
                    originalPath: null,
                    address: null,
                    weather: null,
                    bearing: null,
                },
                { status: 'stamped', originalPath: null },
                { deletedAt: new Date().toISOString() },
            ],
        },
    })
    await app.captureState('photo-detail/unknown')

    for (const [id, stateName] of [
        ['sample-1', 'photo-detail/pending'],
        ['sample-2', 'photo-detail/no-location'],
        ['linked-3', 'photo-detail/failed'],
        ['linked-4', 'photo-detail/imported'],
        ['linked-6', 'photo-detail/deleted'],
    ] as const) {
        await app.pushRoute(`/photo/${id}`)
        await app.captureState(stateName)
    }

    await page.evaluate(async () => {
        const { photoStore } = window.trigpoint.dependencies
        await photoStore.updatePhotos(['sample-2'], (photo) => ({
            ...photo,
            fileName: 'Bridge_9',
        }))
        await photoStore.updatePhotos(['linked-8'], (photo) => ({
            ...photo,
            renderedRevision: 0,
        }))
    })
    await app.pushRoute('/photo/sample-2')
    await expect(page.getByText('Photo file missing').last()).toBeVisible()
    await app.captureState('photo-detail/file-missing')
    await app.pushRoute('/photo/linked-8')
    await app.captureState('photo-detail/rendering')

    await app.pushRoute('/photo/linked-5')
    await app.captureState(
        'photo-detail/original-not-kept',
        page.getByText('Original not kept').last(),
    )
    await page.getByRole('button', { name: 'Edit note' }).click()
    await app.captureState('photo-detail/edit-note-without-original')
})
