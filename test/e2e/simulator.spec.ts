import type { Page } from '@playwright/test'
import { listPdfImages } from '../browser/fileTools'
import { expect, test } from '../browser/fixtures'
import { getBoundingBox, getButton } from '../browser/locators'
import { LARGE_PHONE } from '../browser/phones'

test.use({
    viewport: { width: 1280, height: 940 },
    deviceScaleFactor: 1,
    isMobile: false,
    hasTouch: false,
})

function getAppFrame(page: Page) {
    return page.frameLocator('iframe[title="Trigpoint"]')
}

async function chooseOption(
    page: Page,
    fieldLabel: string,
    optionLabel: string,
) {
    await page
        .getByRole('group', { name: fieldLabel })
        .getByText(optionLabel, { exact: true })
        .click()
}

test.beforeEach(async ({ page }) => {
    await page.goto('/')
    await getAppFrame(page).getByRole('button', { name: 'Continue' }).click()
    await expect(getAppFrame(page).getByTestId('live-stamp')).toContainText(
        'Bridge Street',
    )
})

test('the app has a phone-sized window beside the panel', async ({ page }) => {
    const windowSize = await getAppFrame(page)
        .locator('body')
        .evaluate(() => [window.innerWidth, window.innerHeight])

    expect(windowSize).toEqual([390, 844])
})

test('a typed latitude reaches the live stamp', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Latitude' }).fill('-33.8568')

    await expect(getAppFrame(page).getByTestId('live-stamp')).toContainText(
        '-33.856800, -0.124600',
    )
})

test('removing the providers restarts the app without an address', async ({
    page,
}) => {
    await chooseOption(page, 'Providers', 'None')

    await expect(
        getAppFrame(page)
            .getByTestId('live-stamp')
            .filter({ hasNotText: 'Bridge Street' }),
    ).toContainText('51.500700')
    const addressLookup = await getAppFrame(page)
        .locator('body')
        .evaluate(() => window.trigpoint.dependencies.addressLookup)
    expect(addressLookup).toBeNull()
})

test('a reset returns to the first launch', async ({ page }) => {
    await getButton(page, 'Reset to a fresh install').click()

    await expect(
        getAppFrame(page).getByRole('button', { name: 'Allow: Camera' }),
    ).toBeVisible()
})

test('the panel opens below the app in a narrow window', async ({ page }) => {
    await page.setViewportSize(LARGE_PHONE.viewport)

    await getButton(page, 'Simulator').click()

    await expect(page.getByRole('group', { name: 'Scene' })).toBeInViewport()
    const frame = await getBoundingBox(getAppFrame(page).owner())
    const toggle = await getBoundingBox(getButton(page, 'Simulator'))
    expect(frame.y + frame.height).toBeLessThanOrEqual(Math.ceil(toggle.y))
})

test('a report downloads as one image per page without the test printer', async ({
    page,
}) => {
    const appFrame = getAppFrame(page)
    await page.getByRole('textbox', { name: 'Sample photos' }).fill('1')
    await getButton(page, 'Load sample library').click()
    await expect(getButton(page, 'Load sample library')).toBeEnabled()
    await appFrame.getByRole('tab', { name: 'Reports' }).click()
    await appFrame.getByRole('button', { name: 'New report' }).click()

    const [download] = await Promise.all([
        page.waitForEvent('download'),
        appFrame.getByRole('button', { name: 'Export PDF' }).click(),
    ])

    expect(listPdfImages(await download.path())).toHaveLength(2)
})
