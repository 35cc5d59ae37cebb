import type { Page } from '@playwright/test'
import type { Settings } from '../../src/domain/settings'
import type { AppDriver } from '../browser/appDriver'
import { runCommand } from '../browser/fileTools'
import { expect, test } from '../browser/fixtures'
import { getButton } from '../browser/locators'

test.use({ timezoneId: 'Asia/Kolkata' })

/** Takes a photo, shares it and returns what exiftool reads from the shared file. */
async function readSharedTags(
    page: Page,
    app: AppDriver,
    settings: Partial<Settings>,
) {
    await app.open('/', {
        settings: { dynamicNoteOn: false, ...settings },
        simulator: {
            location: {
                lat: -33.8568,
                lon: -70.5,
                altitudeM: -12,
                altitudeDatum: 'msl',
                accuracyM: 4,
            },
        },
    })
    await page.waitForFunction(
        () => window.trigpoint.dependencies.liveReadingsStore.getState().fix,
    )
    await getButton(page, 'Take photo').click()
    await expect.poll(app.getPhotos).toHaveLength(1)
    await app.waitForRendering()
    await getButton(page, 'Open gallery').click()
    await page.getByTestId('photo-tile').click()
    const { path } = await app.waitForSharedFile(() =>
        getButton(page, 'Share').click(),
    )

    const [tags] = JSON.parse(
        runCommand('exiftool', ['-json', '-n', path]),
    ) as [Record<string, unknown>]
    return tags
}

test('exiftool reads the position, time and note of a shared photo', async ({
    app,
    page,
}) => {
    const tags = await readSharedTags(page, app, { permanentNote: 'विहीर' })

    const [photo] = await app.getPhotos()
    const localTime = new Date(photo?.capturedAt ?? NaN).toLocaleString('sv', {
        timeZone: 'Asia/Kolkata',
    })
    expect(tags).toMatchObject({
        GPSLatitude: -33.8568,
        GPSLongitude: -70.5,
        GPSAltitude: -12,
        GPSHPositioningError: 4,
        DateTimeOriginal: localTime.replaceAll('-', ':'),
        OffsetTimeOriginal: '+05:30',
        ImageDescription: 'विहीर',
    })
})

test('a photo with the location hidden has no GPS tags', async ({
    app,
    page,
}) => {
    const tags = await readSharedTags(page, app, { showLocation: false })

    expect(Object.keys(tags).filter((name) => name.startsWith('GPS'))).toEqual(
        [],
    )
})
