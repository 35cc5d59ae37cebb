import type { Photo } from '../../src/domain/photo'
import { expect, test } from '../browser/fixtures'

const PENDING_PHOTOS = Array.from(
    { length: 6 },
    (_, index): Partial<Photo> => ({
        status: 'pending_sync',
        address: null,
        weather: null,
        fileName: `Bridge_${6 - index}`,
    }),
)

test('sync scan with nothing pending', async ({ app, page }) => {
    await app.open('/sync-scan')
    await expect(page.getByText('Nothing to sync')).toBeVisible()
    await app.captureState('sync-scan/empty')
})

test('sync scan from offline to done', async ({ app, page }) => {
    const scanButton = page.getByRole('button', { name: /^Scan \d/ })
    await app.open('/sync-scan', {
        simulator: { network: { isOnline: false } },
        samples: {
            photoCount: PENDING_PHOTOS.length,
            overrides: PENDING_PHOTOS,
        },
    })
    await app.captureState('sync-scan/offline')

    await app.updateSimulator({
        network: { isOnline: true },
        map: { errorCode: 'timeout' },
    })
    await app.captureState('sync-scan/ready')

    await scanButton.click()
    await expect(
        page.getByRole('button', { name: 'Retry Bridge_1' }),
    ).toBeEnabled()
    await app.captureState('sync-scan/failures')

    await app.updateSimulator({ map: { errorCode: 'unauthorized' } })
    await scanButton.click()
    await expect(page.getByText('The scan stopped because')).toBeVisible()
    await app.captureState('sync-scan/refused')

    // Pausing the render queue after two photos holds the scan in its running state.
    await app.updateSimulator({ map: { errorCode: null } })
    await page.evaluate(async () => {
        const { photoQueue, photoStore, syncScanStore } =
            window.trigpoint.dependencies
        await photoStore.updatePhotos(
            ['sample-3', 'sample-4', 'sample-5'],
            (photo) => ({ ...photo, status: 'pending_sync' }),
        )
        const unsubscribe = syncScanStore.subscribe(({ doneCount }) => {
            if (doneCount === 2) {
                photoQueue.pause()
                unsubscribe()
            }
        })
    })
    await scanButton.click()
    await page.waitForFunction(
        () => window.trigpoint.dependencies.photoQueue.isPaused,
        undefined,
        { timeout: 0 },
    )
    await app.captureState('sync-scan/running')

    await page.getByRole('button', { name: 'Stop scan' }).click()
    await app.captureState('sync-scan/stopped')

    await page.evaluate(() => {
        window.trigpoint.dependencies.photoQueue.start()
    })
    await scanButton.click()
    await page.getByText('Scan finished').waitFor({ timeout: 0 })
    await app.captureState('sync-scan/done')
})
