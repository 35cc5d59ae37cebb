import { test as baseTest, expect, type Page } from '@playwright/test'
import { createAppDriver, type AppDriver } from './appDriver'

/** Collects uncaught errors and bundling errors. The first one closes the page, which ends the test at once. */
function collectPageErrors(page: Page): string[] {
    const messages: string[] = []
    async function recordError(message: string) {
        messages.push(message)
        await page.close({ reason: message })
    }

    page.on('pageerror', (error) => recordError(error.stack ?? error.message))
    page.on('response', async (response) => {
        if (
            response.request().resourceType() === 'script' &&
            response.status() >= 400
        ) {
            // Chromium discards the body of a failed script, and Metro puts the cause there.
            const errorResponse = await page.request.get(response.url())
            await recordError((await errorResponse.text()).slice(0, 1000))
        }
    })
    return messages
}

export const test = baseTest.extend<{ app: AppDriver }>({
    page: async ({ page }, provideFixture) => {
        const pageErrors = collectPageErrors(page)
        // Disconnects Metro's hot reload, so that editing a file does not affect a running test.
        await page.routeWebSocket(/\/(hot|message)/, () => undefined)
        await provideFixture(page)
        expect(pageErrors, 'page errors').toEqual([])
    },
    app: async ({ page }, provideFixture, testInfo) => {
        await provideFixture(await createAppDriver(page, testInfo.outputDir))
    },
})

export { expect }
