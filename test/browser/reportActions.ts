import type { Page } from '@playwright/test'
import type { Point } from '../../src/domain/markup'
import type { AppDriver } from './appDriver'
import { getBoundingBox, getButton } from './locators'

export const IMPORT_FIXTURE_DIRECTORY = 'test/fixtures/imports'
const IMPORT_TIMEOUT_MS = 120_000

export async function importFixtures(
    page: Page,
    app: AppDriver,
    fileNames: string[],
) {
    await app.pickFiles(
        fileNames.map((fileName) => `${IMPORT_FIXTURE_DIRECTORY}/${fileName}`),
        () => getButton(page, 'Import from gallery').click(),
    )
}

export async function waitForImport(page: Page, photoCount: number) {
    await page
        .getByText(`${photoCount} photos imported`)
        .waitFor({ timeout: IMPORT_TIMEOUT_MS })
}

/** Drags through `points`, which are fractions of the markup canvas. A single point is a tap. */
export async function drawOnCanvas(page: Page, points: Point[]) {
    const canvas = getButton(page, 'Use this tool in the middle of the photo')
    await canvas.hover()
    const box = await getBoundingBox(canvas)
    for (const [index, { x, y }] of points.entries()) {
        await page.mouse.move(box.x + x * box.width, box.y + y * box.height, {
            steps: 3,
        })
        if (index === 0) {
            await page.mouse.down()
        }
    }
    await page.mouse.up()
}
