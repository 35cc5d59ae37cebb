import type { Page } from '@playwright/test'
import type { AppDriver } from '../browser/appDriver'
import { listPdfImages, readPdfPages, runCommand } from '../browser/fileTools'
import { expect, test } from '../browser/fixtures'
import { getButton } from '../browser/locators'
import { IMPORT_FIXTURE_DIRECTORY } from '../browser/reportActions'

async function takePhoto(page: Page, app: AppDriver, note: string) {
    await expect(page.getByTestId('live-stamp')).toContainText('Bridge Street')
    await getButton(page, 'Take photo').click()
    await page.getByRole('textbox', { name: 'Note for this photo' }).fill(note)
    await getButton(page, 'Save note').click()
    await app.waitForRendering()
}

test('a photo taken after the first launch survives a reload and is exported in a PDF', async ({
    app,
    page,
}) => {
    await app.openFirstLaunch()
    await getButton(page, 'Allow: Camera').click()
    await getButton(page, 'Continue').click()
    await takePhoto(page, app, 'Pump 3')
    await getButton(page, 'Open gallery').click()
    await expect(page.getByTestId('photo-tile')).toHaveAccessibleName(/Pump 3/)

    await app.reload()
    await expect(
        page.getByTestId('photo-tile').locator('img'),
    ).toHaveJSProperty('naturalHeight', 1200)
    await page.getByRole('tab', { name: 'Reports' }).click()
    await getButton(page, 'New report').click()
    await getButton(page, /7 days/).click()
    const pdf = await app.waitForSharedFile(() =>
        getButton(page, 'Export PDF').click(),
    )

    const text = readPdfPages(pdf.path).join('\n')
    expect(text).toContain('Pump 3')
    expect(text).toContain('51.500700, -0.124600')
    expect(text).toContain('Bridge Street')
    expect(listPdfImages(pdf.path)).toContainEqual({
        longSide: 1200,
        encoding: 'jpeg',
    })
})

for (const { width, height } of [
    { width: 4032, height: 3024 },
    { width: 3024, height: 4032 },
]) {
    test(`a ${width}x${height} photo is shared at its own resolution`, async ({
        app,
        page,
    }) => {
        const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><circle r="3000" fill="teal"/></svg>`
        await app.open('/', {
            simulator: { camera: { imageUri: `data:image/svg+xml,${svg}` } },
        })
        await takePhoto(page, app, 'Pump 3')
        await getButton(page, 'Open gallery').click()
        await page.getByTestId('photo-tile').click()

        const jpeg = await app.waitForSharedFile(() =>
            getButton(page, 'Share').click(),
        )

        expect(
            runCommand('exiftool', ['-s3', '-ImageSize', jpeg.path]).trim(),
        ).toBe(`${width}x${height}`)
    })
}

test('an image file in the camera is captured upright and cropped to 4:3', async ({
    app,
    page,
}) => {
    await app.open('/')
    await app.setCameraImage(`${IMPORT_FIXTURE_DIRECTORY}/orientation_6.jpg`)

    await takePhoto(page, app, 'Pump 3')

    expect(await app.getPhotos()).toMatchObject([{ width: 213, height: 160 }])
})
