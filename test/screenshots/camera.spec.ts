import type { SimulatorChanges } from '../../dev/simulator/simulator'
import { expect, test } from '../browser/fixtures'
import { dragElement } from '../browser/touch'

const SETTINGS = { projectName: 'Bridge', permanentNote: 'Site A' }

/** State name, simulator changes that accumulate, and the name of the resulting badge. */
const BADGE_STATES: readonly (readonly [string, SimulatorChanges, string])[] = [
    ['searching', {}, 'Searching for GPS'],
    [
        'location-off',
        { location: { availability: 'services_off' } },
        'Location is off',
    ],
    [
        'approximate',
        {
            location: {
                availability: 'approximate',
                hasSignal: true,
                accuracyM: 2000,
            },
        },
        'Approximate location',
    ],
    [
        'weak-fix',
        { location: { availability: 'precise', accuracyM: 86 } },
        'GPS accuracy ±86 m',
    ],
    [
        'offline',
        { network: { isOnline: false }, camera: { sceneId: 'pylon' } },
        'Offline',
    ],
    ['storage-low', { storage: { availableMegabytes: 300 } }, 'Storage low'],
    ['storage-full', { storage: { availableMegabytes: 20 } }, 'Storage full'],
]

test('camera controls', async ({ app, page }) => {
    await app.open('/', { settings: { ...SETTINGS, dynamicNoteOn: false } })
    await expect(page.getByTestId('live-stamp')).toContainText('Bridge Street')
    await page.getByRole('button', { name: 'Take photo' }).click()
    await expect(page.getByTestId('photo-thumbnail')).toBeVisible({
        timeout: 60_000,
    })
    await app.captureState('camera/good-fix')

    await dragElement(
        page.getByRole('button', { name: 'Move or resize the stamp' }),
        { x: 0, y: -200 },
    )
    await app.captureState('camera/moving-stamp')
    await page.getByRole('button', { name: 'Reset' }).click()
    await page.getByRole('button', { name: 'Done' }).click()

    await page.getByRole('button', { name: 'Show grid' }).click()
    await page.getByRole('button', { name: 'Zoom' }).click()
    await page.getByRole('button', { name: 'Zoom in' }).click()
    await app.captureState('camera/zoom-and-grid')

    await page.getByRole('button', { name: 'Auto flash' }).click()
    await app.captureState('camera/flash')
})

test('camera badges', async ({ app, page }) => {
    test.slow()
    await app.open('/', {
        settings: SETTINGS,
        simulator: { location: { hasSignal: false } },
    })

    for (const [stateName, changes, badgeName] of BADGE_STATES) {
        const badge = page.getByRole('button', { name: badgeName })
        await app.updateSimulator(changes)
        await expect(badge).toBeVisible()
        await app.captureState(`camera/${stateName}`)
        await badge.click()
        await app.captureState(`camera/${stateName}-message`)
        await page.getByRole('button', { name: 'Close', exact: true }).click()
    }
})

test('camera lifecycle', async ({ app, page }) => {
    await app.open('/', {
        settings: { projectName: 'Northern relief road, drainage phase 2' },
        simulator: {
            permissions: { camera: 'blocked', location: 'denied' },
            camera: { status: 'starting' },
            providers: { configured: 'none' },
        },
    })
    await expect(page.getByText('Camera access is off')).toBeVisible()
    await app.captureState('camera/denied')

    await app.updateSimulator({ permissions: { camera: 'granted' } })
    await expect(page.getByLabel('Starting camera')).toBeVisible()
    await app.captureState('camera/starting')

    await app.updateSimulator({ camera: { status: 'mount_error' } })
    await expect(page.getByText('The camera stopped')).toBeVisible()
    await app.captureState('camera/error')

    await app.updateSimulator({ camera: { status: 'ready' } })
    await page.getByRole('button', { name: 'Retry' }).click()
    await app.captureState('camera/location-denied')

    await app.updateSimulator({ permissions: { location: 'granted' } })
    await expect(page.getByTestId('live-stamp')).toContainText('51.500700')
    await app.captureState('camera/no-providers')

    await app.updateSimulator({ camera: { status: 'capture_error' } })
    await page.getByRole('button', { name: 'Take photo' }).click()
    await expect(page.getByText('The photo was not saved')).toBeVisible()
    await app.captureState('camera/capture-failed')
})

test('camera in landscape and while saving', async ({ app, page }) => {
    await app.open('/', {
        settings: SETTINGS,
        simulator: { camera: { sceneId: 'bridge', orientation: 'landscape' } },
    })
    await expect(page.getByTestId('live-stamp')).toContainText('Bridge Street')
    await app.captureState('camera/landscape')

    await page.evaluate(() => {
        Object.assign(window.trigpoint.dependencies.fileSystem, {
            moveExternalFile: () => new Promise(() => undefined),
        })
    })
    await page.getByRole('button', { name: 'Take photo' }).click()
    await expect(page.getByLabel('Saving photo')).toBeVisible()
    await app.captureState('camera/saving')
})
