import { defineConfig } from '@playwright/test'
import { CHROMIUM_LAUNCH_OPTIONS } from './test/browser/chromium'
import { LARGE_PHONE } from './test/browser/phones'

const STATIC_PREVIEW_PORT = 4173
const STATIC_PREVIEW_URL = `http://127.0.0.1:${STATIC_PREVIEW_PORT}`

/** A running preview, such as `npm run dev`. Without it, the tests export and serve a static one. */
const previewUrl = process.env.PREVIEW_URL ?? ''

// Playwright empties outputDir at the start, so concurrent runs must not share it. Workers inherit the id.
process.env.TEST_RUN_ID ??= String(process.pid)

export default defineConfig({
    outputDir: `test-results/${process.env.TEST_RUN_ID}`,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    projects: [
        { name: 'e2e', testDir: 'test/e2e' },
        { name: 'screenshots', testDir: 'test/screenshots' },
    ],
    use: {
        baseURL: previewUrl || STATIC_PREVIEW_URL,
        launchOptions: CHROMIUM_LAUNCH_OPTIONS,
        actionTimeout: 20_000,
        viewport: LARGE_PHONE.viewport,
        deviceScaleFactor: 2,
        isMobile: true,
        hasTouch: true,
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        reducedMotion: 'reduce',
        screenshot: 'only-on-failure',
    },
    webServer: previewUrl
        ? undefined
        : {
              command: `expo export --platform web dev && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${STATIC_PREVIEW_PORT}`,
              url: STATIC_PREVIEW_URL,
              // An empty token takes precedence over .env, so the tests never call Mapbox.
              env: { MAPBOX_ACCESS_TOKEN: '' },
              timeout: 600_000,
          },
})
