import type { Locator, Page } from '@playwright/test'
import type { Vector2 } from '../../src/domain/vectors'
import { getCenter } from './locators'

interface TouchPath {
    readonly start: Vector2
    readonly translation: Vector2
}

const STEP_COUNT = 12

/** Moves one pointer along each path and resolves with a function that ends the touch. */
export async function moveTouches(page: Page, paths: readonly TouchPath[]) {
    const cdpSession = await page.context().newCDPSession(page)
    for (let step = 0; step <= STEP_COUNT; step += 1) {
        await cdpSession.send('Input.dispatchTouchEvent', {
            type: step === 0 ? 'touchStart' : 'touchMove',
            touchPoints: paths.map(({ start, translation }, id) => ({
                id,
                x: start.x + (translation.x * step) / STEP_COUNT,
                y: start.y + (translation.y * step) / STEP_COUNT,
            })),
        })
        await page.evaluate(() => new Promise(requestAnimationFrame))
    }

    return async function endTouches() {
        await cdpSession.send('Input.dispatchTouchEvent', {
            type: 'touchEnd',
            touchPoints: [],
        })
    }
}

export async function dragElement(locator: Locator, translation: Vector2) {
    const start = await getCenter(locator)
    const endTouches = await moveTouches(locator.page(), [
        { start, translation },
    ])
    await endTouches()
}

/** Pinches horizontally about the element's center, from `startSpan` to `endSpan` pixels between the pointers. */
export async function pinchElement(
    locator: Locator,
    startSpan: number,
    endSpan: number,
) {
    const { x, y } = await getCenter(locator)
    const endTouches = await moveTouches(
        locator.page(),
        [-0.5, 0.5].map((side) => ({
            start: { x: x + side * startSpan, y },
            translation: { x: side * (endSpan - startSpan), y: 0 },
        })),
    )
    await endTouches()
}
