import type { Locator, Page } from '@playwright/test'
import type { Vector2 } from '../../src/domain/vectors'

export function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole('button', { name, exact: true })
}

export async function getBoundingBox(locator: Locator) {
    const box = await locator.boundingBox()
    if (!box) {
        throw new Error('locator must be visible, received no bounding box')
    }
    return box
}

export async function getCenter(locator: Locator): Promise<Vector2> {
    const { x, y, width, height } = await getBoundingBox(locator)
    return { x: x + width / 2, y: y + height / 2 }
}
