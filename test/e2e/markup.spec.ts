import { getStampedPath } from '../../src/domain/storagePaths'
import { expect, test } from '../browser/fixtures'
import { getButton } from '../browser/locators'
import { readPixelColors } from '../browser/readPixelColors'
import { drawOnCanvas } from '../browser/reportActions'

test('draws a dragged arrow at the same position in the saved JPEG', async ({
    page,
    app,
}) => {
    const name = { directoryName: 'Bridge', fileName: 'pier' }
    const pointsOnArrow = [
        { x: 0.2, y: 0.1 },
        { x: 0.5, y: 0.3 },
        { x: 0.8, y: 0.5 },
    ]
    await app.open('/reports', {
        samples: { photoCount: 1, overrides: [name] },
    })
    await app.pushRoute('/markup/sample-1')

    await drawOnCanvas(page, pointsOnArrow)
    await getButton(page, 'Save').click()
    await expect(page.getByText('Markup saved')).toBeVisible()

    expect(
        await readPixelColors(page, getStampedPath(name), pointsOnArrow),
    ).toEqual(['#f00', '#f00', '#f00'])
})
