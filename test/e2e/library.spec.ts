import { expect, test } from '../browser/fixtures'
import { getBoundingBox } from '../browser/locators'
import { dragElement, pinchElement } from '../browser/touch'

test('scrolling reaches the oldest photo with at most 80 tiles mounted', async ({
    app,
    page,
}) => {
    const overrides = [
        ...Array.from({ length: 999 }, () => ({})),
        { fileName: 'Oldest' },
    ]
    await app.open('/gallery', {
        samples: { photoCount: 1000, stampedCount: 0, overrides },
    })
    const tileCounts: number[] = []

    await expect(async () => {
        await page.getByTestId('photo-grid').evaluate((grid) => {
            for (const element of [grid, ...grid.children]) {
                element.scrollTop = element.scrollHeight
            }
        })
        tileCounts.push(await page.getByTestId('photo-tile').count())
        expect(await page.getByRole('button', { name: 'Oldest' }).count()).toBe(
            1,
        )
    }).toPass({ intervals: [200], timeout: 90_000 })

    expect(Math.max(...tileCounts)).toBeLessThanOrEqual(80)
})

test('a swipe shows the next photo', async ({ app, page }) => {
    await app.open('/photo/linked-1', {
        samples: {
            photoCount: 2,
            stampedCount: 0,
            overrides: [{}, { fileName: 'Bridge_2' }],
        },
    })

    await dragElement(page.getByRole('button', { name: 'View full screen' }), {
        x: -170,
        y: 0,
    })

    await expect(page.getByRole('heading', { name: 'Bridge_2' })).toBeVisible()
})

test('a pinch enlarges the photo', async ({ app, page }) => {
    await app.open('/photo/linked-1', {
        samples: { photoCount: 1, stampedCount: 0 },
    })
    await page.getByRole('button', { name: 'View full screen' }).click()
    const image = page.getByRole('dialog').locator('img').last()
    await image.waitFor()

    await pinchElement(image, 50, 300)

    expect((await getBoundingBox(image)).width).toBeGreaterThan(600)
})

test('Copy coordinates writes them to the clipboard', async ({
    app,
    page,
    context,
}) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write'])
    await app.open('/photo/linked-1', {
        samples: { photoCount: 1, stampedCount: 0 },
    })

    await page.getByRole('button', { name: 'Copy coordinates' }).click()
    await page.getByText('Coordinates copied').waitFor()

    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
        '51.500700, -0.124600',
    )
})
