import type { Page } from '@playwright/test'
import { expect, test } from '../browser/fixtures'
import { getBoundingBox } from '../browser/locators'
import { LARGE_PHONE, SMALL_PHONE } from '../browser/phones'
import { dragElement, pinchElement } from '../browser/touch'

function getStampPanel(page: Page) {
    return page.getByRole('button', { name: 'Move or resize the stamp' })
}

async function waitForLiveAddress(page: Page) {
    await expect(page.getByTestId('live-stamp')).toContainText('Bridge Street')
    await getStampPanel(page).hover({ trial: true })
}

function getStoredLayout(page: Page) {
    return page.evaluate(
        () =>
            window.trigpoint.dependencies.settingsStore.getState()
                .templateLayout,
    )
}

test('a photo gets the position to which the stamp was dragged', async ({
    app,
    page,
}) => {
    await app.open('/', { settings: { dynamicNoteOn: false } })
    await waitForLiveAddress(page)

    await dragElement(getStampPanel(page), { x: 0, y: -480 })
    await page.getByRole('button', { name: 'Take photo' }).click()

    const preview = await getBoundingBox(page.getByTestId('viewfinder'))
    const address = await getBoundingBox(
        page.getByTestId('live-stamp').getByText('Bridge Street'),
    )
    expect((address.y - preview.y) / preview.height).toBeLessThan(0.1)
    await expect
        .poll(app.getPhotos)
        .toMatchObject([{ templateLayout: { x: 0, y: 0, scale: 1 } }])
})

test('a drag in landscape moves the stamp along the axes of the photo', async ({
    app,
    page,
}) => {
    await app.open('/', { simulator: { camera: { orientation: 'landscape' } } })
    await waitForLiveAddress(page)
    const initialBox = await getBoundingBox(getStampPanel(page))
    const directionX = initialBox.x < 100 ? 1 : -1

    await dragElement(getStampPanel(page), { x: directionX * 150, y: 0 })

    const finalBox = await getBoundingBox(getStampPanel(page))
    expect((finalBox.x - initialBox.x) * directionX).toBeGreaterThan(100)
    expect(await getStoredLayout(page)).toMatchObject({
        x: 0,
        y: expect.closeTo(0.5, 0.5),
    })
})

test('a drag outside the stamp leaves its layout unchanged', async ({
    app,
    page,
}) => {
    await app.open()
    await waitForLiveAddress(page)

    await dragElement(page.getByTestId('viewfinder'), { x: 0, y: -150 })

    expect(await getStoredLayout(page)).toBeNull()
})

test('a pinch on the stamp stops at the minimum scale', async ({
    app,
    page,
}) => {
    await app.open()
    await waitForLiveAddress(page)

    await pinchElement(getStampPanel(page), 260, 80)

    await expect
        .poll(() => getStoredLayout(page))
        .toEqual({ x: 0, y: 1, scale: 0.85 })
})

test('a pinch outside the stamp zooms the camera', async ({ app, page }) => {
    await app.open()
    await waitForLiveAddress(page)

    await pinchElement(page.getByTestId('viewfinder'), 80, 280)

    await expect(
        page.getByRole('button', { name: /^Zoom [1-9]\d*%$/ }),
    ).toBeVisible()
    expect(await getStoredLayout(page)).toBeNull()
})

for (const { viewport } of [LARGE_PHONE, SMALL_PHONE]) {
    test(`the 3:4 preview and the shutter fit ${viewport.width}x${viewport.height}`, async ({
        app,
        page,
    }) => {
        await page.setViewportSize(viewport)

        await app.open()
        await waitForLiveAddress(page)

        const { width, height } = await getBoundingBox(
            page.getByTestId('viewfinder'),
        )
        expect(width / height).toBeCloseTo(0.75)
        await expect(page.getByTestId('viewfinder')).toBeInViewport({
            ratio: 0.99,
        })
        await expect(
            page.getByRole('button', { name: 'Take photo' }),
        ).toBeInViewport({ ratio: 1 })
    })
}
