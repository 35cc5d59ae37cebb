import { getStampedPath } from '../../src/domain/storagePaths'
import { readPdfPages } from '../browser/fileTools'
import { expect, test } from '../browser/fixtures'
import { getButton } from '../browser/locators'
import { SMALL_PHONE } from '../browser/phones'
import { readPixelColors } from '../browser/readPixelColors'
import { importFixtures, waitForImport } from '../browser/reportActions'

const LONG_PRESS_MS = 900
const CORNER_POINTS = [
    { x: 0.1, y: 0.1 },
    { x: 0.9, y: 0.1 },
    { x: 0.1, y: 0.9 },
    { x: 0.9, y: 0.9 },
]

test('prints two imports under their assigned date, 3 March', async ({
    page,
    app,
}) => {
    await app.open('/reports')
    await getButton(page, 'New report').click()
    await getButton(page, 'Manual selection').click()
    await importFixtures(page, app, ['orientation_1.jpg', 'orientation_6.jpg'])
    await waitForImport(page, 2)

    await getButton(page, /^orientation_1/).click({ delay: LONG_PRESS_MS })
    await page.getByRole('checkbox', { name: 'orientation_6' }).click()
    await getButton(page, 'Assign date').click()
    await app.pickDateTime('2026-03-03')
    const pdf = await app.waitForSharedFile(() =>
        getButton(page, 'Export PDF').click(),
    )

    const text = readPdfPages(pdf.path).join('')
    expect(text).toMatch(
        /Tuesday,? 3 March 2026[^]*orientation_1[^]*orientation_6/,
    )
    expect(text).not.toContain('Undated')
})

test('stores imports of all eight EXIF orientations upright', async ({
    page,
    app,
}) => {
    await app.open('/reports')
    await getButton(page, 'New report').click()

    await importFixtures(
        page,
        app,
        Array.from({ length: 8 }, (_, index) => `orientation_${index + 1}.jpg`),
    )
    await waitForImport(page, 8)

    const photos = await app.getPhotos()
    expect(photos).toHaveLength(8)
    for (const photo of photos) {
        expect(photo, photo.fileName).toMatchObject({ width: 240, height: 160 })
        expect(
            await readPixelColors(page, getStampedPath(photo), CORNER_POINTS),
            photo.fileName,
        ).toEqual(['#f00', '#0f0', '#00f', '#ff0'])
    }
})

test("shares today's report in four taps from the camera of a small phone", async ({
    page,
    app,
}) => {
    await page.setViewportSize(SMALL_PHONE.viewport)
    await app.open('/', { samples: { photoCount: 1 } })

    await getButton(page, 'Open gallery').click()
    await page.getByRole('tab', { name: 'Reports' }).click()
    await getButton(page, 'New report').click()
    const pdf = await app.waitForSharedFile(() =>
        getButton(page, 'Export PDF').click(),
    )

    expect(pdf.name).toBe('Photo report.pdf')
})
