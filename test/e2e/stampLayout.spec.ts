import type { Locator } from '@playwright/test'
import { STAMP_CASES } from '../../dev/contactSheet/stampCases'
import { LANGUAGES } from '../../src/domain/languages'
import {
    openContactSheet,
    ORIENTATIONS,
    selectSheet,
} from '../browser/contactSheet'
import { expect, test } from '../browser/fixtures'
import { findLayoutFaults } from '../browser/stampLayoutFaults'

// A test lays out about 800 stamps.
test.slow()
test.use({ deviceScaleFactor: 1, isMobile: false })

/** The center of each element, in fractions of its photo. */
function getCenters(elements: Locator) {
    return elements.evaluateAll((matches) =>
        matches.map((element) => {
            const { x, y, width, height } = element.getBoundingClientRect()
            const photo =
                element
                    .closest('[data-testid=stamp-overlay]')
                    ?.getBoundingClientRect() ?? new DOMRect()
            return {
                x: Number(((x + width / 2 - photo.x) / photo.width).toFixed(3)),
                y: Number(
                    ((y + height / 2 - photo.y) / photo.height).toFixed(3),
                ),
            }
        }),
    )
}

for (const orientation of ORIENTATIONS) {
    test(`no template has a layout fault in any case, ${orientation}`, async ({
        app,
        page,
    }) => {
        await openContactSheet(app, page)

        for (const caseName of Object.keys(STAMP_CASES)) {
            const sheet = await selectSheet(page, { caseName, orientation })

            await expect(sheet.getByTestId('stamp-overlay')).toHaveCount(36)
            expect
                .soft(await sheet.evaluate(findLayoutFaults), caseName)
                .toEqual([])
        }
    })

    test(`no template has a layout fault in any language, ${orientation}`, async ({
        app,
        page,
    }) => {
        const caseName = orientation === 'portrait' ? 'logo' : 'longest-values'
        await openContactSheet(app, page)

        for (const language of LANGUAGES) {
            const sheet = await selectSheet(page, {
                caseName,
                orientation,
                language,
            })

            await expect(sheet.getByTestId('stamp-overlay')).toHaveCount(36)
            expect
                .soft(await sheet.evaluate(findLayoutFaults), language)
                .toEqual([])
        }
    })
}

test('the fault search reports text that is too large for its panel', async ({
    app,
    page,
}) => {
    await openContactSheet(app, page)
    const sheet = await selectSheet(page, { caseName: 'full' })

    await page.addStyleTag({
        content:
            'figure [dir] { font-size: 40px !important; white-space: pre !important }',
    })

    expect(await sheet.evaluate(findLayoutFaults)).toEqual(
        expect.arrayContaining([
            'default_pro: "Bridge Street, Westminst" is clipped',
            'default_pro: "Bridge Street, Westminst" overlaps "London SW1A 2JR, United "',
        ]),
    )
})

for (const language of ['en', 'ar'] as const) {
    test(`weather at the top right is in that corner of every template, ${language}`, async ({
        app,
        page,
    }) => {
        await openContactSheet(app, page)
        const sheet = await selectSheet(page, {
            caseName: 'weather-top-right',
            language,
        })

        const centers = await getCenters(
            sheet.getByTestId('stamp-weather-top_right'),
        )

        expect(centers.filter(({ x, y }) => x > 0.6 && y < 0.25)).toHaveLength(
            36,
        )
    })
}

test('the direction of the interface does not move any stamp text', async ({
    app,
    page,
}) => {
    await openContactSheet(app, page)
    const texts = (await selectSheet(page, { caseName: 'logo' })).locator(
        '[dir]',
    )
    const leftToRightCenters = await getCenters(texts)

    await page.evaluate(() => window.trigpoint.changeLanguage('ar'))

    await expect(page.getByTestId('contact-sheet')).toHaveCSS(
        'direction',
        'rtl',
    )
    expect(await getCenters(texts)).toEqual(leftToRightCenters)
})
