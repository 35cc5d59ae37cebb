import { expect, test } from '../browser/fixtures'
import { getButton } from '../browser/locators'
import { drawOnCanvas } from '../browser/reportActions'

test('markup editor', async ({ page, app }) => {
    const selectOption = (name: string) =>
        page.getByRole('radio', { name, exact: true }).click()
    await app.open('/reports', { samples: { photoCount: 1 } })
    await app.pushRoute('/markup/sample-1')
    await expect(getButton(page, 'Save')).toBeDisabled()
    await app.captureState('markup/empty')

    await selectOption('White')
    await drawOnCanvas(page, [
        { x: 0.2, y: 0.16 },
        { x: 0.38, y: 0.32 },
    ])
    await selectOption('Circle')
    await selectOption('Yellow')
    await drawOnCanvas(page, [{ x: 0.52, y: 0.44 }])
    await selectOption('Pen')
    await selectOption('Green')
    await drawOnCanvas(
        page,
        Array.from({ length: 16 }, (_, index) => ({
            x: 0.55 + index / 45,
            y: 0.62 + Math.sin(index) / 60,
        })),
    )
    await selectOption('Text')
    await selectOption('Red')
    await drawOnCanvas(page, [{ x: 0.1, y: 0.08 }])
    await page.getByRole('textbox').fill('Check this joint')
    await app.captureState('markup/text')

    await page.getByRole('textbox').press('Enter')
    await app.captureState('markup/drawn')

    await selectOption('Move')
    await drawOnCanvas(page, [{ x: 0.52, y: 0.44 }])
    await app.captureState('markup/selected')

    await getButton(page, 'All marks').click()
    await expect(getButton(page, 'Remove mark 4')).toBeVisible()
    await app.captureState('markup/list')

    await getButton(page, /^Check this joint/).click()
    await getButton(page, 'Back').click()
    await expect(page.getByText('Discard your changes?')).toBeVisible()
    await app.captureState('markup/discard')

    await getButton(page, 'Discard').click()
    await expect(page.getByText('No reports yet')).toBeVisible()
    await app.pushRoute('/markup/unknown')
    await expect(page.getByText('This photo cannot be marked up')).toBeVisible()
    await app.captureState('markup/unavailable')
})
