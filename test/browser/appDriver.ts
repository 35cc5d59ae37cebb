import type { Locator, Page } from '@playwright/test'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { APP_WINDOW_NAME } from '../../dev/browser/windowApi'
import type { LaunchOptions } from '../../dev/simulator/launchOptions'
import type { SimulatorChanges } from '../../dev/simulator/simulator'
import type { Photo } from '../../src/domain/photo'
import type { PrintRequest } from '../../src/services/pdfPrinter'
import { emulatePhone, LARGE_PHONE } from './phones'
import { captureState } from './screenshots'

/** Includes Metro's first bundle and the stamping of sample photos. */
const LOAD_TIMEOUT_MS = 150_000
const POINTS_PER_INCH = 72

interface SharedFile {
    readonly name: string
    /** A copy in the test's output directory. */
    readonly path: string
}

export interface AppDriver {
    /** Starts the app at `route`. By default, onboarding is complete and every permission is granted. */
    readonly open: (route?: string, options?: LaunchOptions) => Promise<void>
    /** Starts the app as it is after installation. */
    readonly openFirstLaunch: () => Promise<void>
    readonly reload: () => Promise<void>
    readonly pushRoute: (route: string) => Promise<void>
    readonly updateSimulator: (changes: SimulatorChanges) => Promise<void>
    /** Shows an image file in the camera. */
    readonly setCameraImage: (filePath: string) => Promise<void>
    readonly getPhotos: () => Promise<Photo[]>
    /** Resolves once every photo outside the recycle bin is stamped. */
    readonly waitForRendering: () => Promise<void>
    /** Runs `action` and answers the photo or file picker that it opens. */
    readonly pickFiles: (
        filePaths: string[],
        action: () => Promise<void>,
    ) => Promise<void>
    /** Confirms the open picker with a value such as `2027-03-03` or `14:30`. */
    readonly pickDateTime: (value: string) => Promise<void>
    /** Runs `action` and resolves with the file that it passes to the share sheet. */
    readonly waitForSharedFile: (
        action: () => Promise<void>,
    ) => Promise<SharedFile>
    /** Scrolls `scrollTarget` into view in each variant. */
    readonly captureState: (
        stateName: string,
        scrollTarget?: Locator,
    ) => Promise<void>
}

async function printPdf(page: Page, { html, width, height }: PrintRequest) {
    const printPage = await page.context().newPage()
    await printPage.setContent(html)
    const pdf = await printPage.pdf({
        width: `${width / POINTS_PER_INCH}in`,
        height: `${height / POINTS_PER_INCH}in`,
        printBackground: true,
    })
    await printPage.close()
    return pdf.toString('base64')
}

function addLaunchDefaults(options: LaunchOptions): LaunchOptions {
    return {
        ...options,
        installation: { hasCompletedOnboarding: true, ...options.installation },
        simulator: {
            ...options.simulator,
            permissions: {
                camera: 'granted',
                location: 'granted',
                notifications: 'granted',
                mediaLibrary: 'granted',
                ...options.simulator?.permissions,
            },
        },
    }
}

export async function createAppDriver(
    page: Page,
    outputDirectory: string,
): Promise<AppDriver> {
    const cdpSession = await page.context().newCDPSession(page)
    await emulatePhone(page, cdpSession, LARGE_PHONE)
    await page.addInitScript(`window.name = '${APP_WINDOW_NAME}'`)
    await page.exposeFunction('trigpointPrintPdf', (request: PrintRequest) =>
        printPdf(page, request),
    )

    async function waitForApp() {
        await page
            .getByTestId('app-loaded')
            .waitFor({ state: 'attached', timeout: LOAD_TIMEOUT_MS })
    }

    async function waitForRendering() {
        await page.waitForFunction(
            () =>
                window.trigpoint
                    .getPhotos()
                    .every(
                        (photo) =>
                            photo.deletedAt !== null ||
                            photo.renderedRevision === photo.revision,
                    ),
            undefined,
            { polling: 200, timeout: LOAD_TIMEOUT_MS },
        )
    }

    return {
        waitForRendering,
        open: async (route = '/', options = {}) => {
            const launchScript = await page.addInitScript(
                `window.trigpointLaunchOptions = ${JSON.stringify(addLaunchDefaults(options))}`,
            )
            await page.goto(route)
            await waitForApp()
            await launchScript.dispose()
            if (options.samples) {
                await waitForRendering()
            }
        },
        openFirstLaunch: async () => {
            await page.goto('/')
            await waitForApp()
        },
        reload: async () => {
            await page.reload()
            await waitForApp()
        },
        pushRoute: (route) =>
            page.evaluate((href) => {
                window.trigpoint.pushRoute(href)
            }, route),
        updateSimulator: (changes) =>
            page.evaluate((simulatorChanges) => {
                window.trigpoint.updateSimulator(simulatorChanges)
            }, changes),
        setCameraImage: async (filePath) => {
            const imageUri = await page.evaluate(
                async (base64) => {
                    const response = await fetch(`data:;base64,${base64}`)
                    const uri = URL.createObjectURL(await response.blob())
                    window.trigpoint.updateSimulator({
                        camera: { imageUri: uri },
                    })
                    return uri
                },
                await readFile(filePath, 'base64'),
            )
            await page.locator(`img[src="${imageUri}"]`).waitFor()
        },
        getPhotos: () => page.evaluate(() => window.trigpoint.getPhotos()),
        pickFiles: async (filePaths, action) => {
            const [fileChooser] = await Promise.all([
                page.waitForEvent('filechooser'),
                action(),
            ])
            await fileChooser.setFiles(filePaths)
        },
        pickDateTime: async (value) => {
            const dialog = page.locator('dialog')
            await dialog
                .getByLabel(value.includes(':') ? 'Select time' : 'Select date')
                .fill(value)
            await dialog.getByRole('button', { name: 'OK' }).click()
        },
        waitForSharedFile: async (action) => {
            const [download] = await Promise.all([
                page.waitForEvent('download', { timeout: LOAD_TIMEOUT_MS }),
                action(),
            ])
            const name = download.suggestedFilename()
            const path = join(outputDirectory, name)
            await download.saveAs(path)
            return { name, path }
        },
        captureState: (stateName, scrollTarget) =>
            captureState(page, cdpSession, stateName, scrollTarget),
    }
}
