import { writeFileSync } from 'node:fs'
import { expect, test } from '../browser/fixtures'

const STAMPED_PATH = 'Photos/Bridge/Bridge_12.jpg'
const SAMPLES = {
    photoCount: 1,
    overrides: [{ directoryName: 'Bridge', fileName: 'Bridge_12' }],
}

test('the integrity card and the history', async ({ app, page }) => {
    await app.open('/photo/sample-1', { samples: SAMPLES })
    await page.getByRole('button', { name: 'Edit note' }).click()
    await page.getByRole('textbox').fill('Pump 3, seal tested')
    await page.getByRole('button', { name: 'Save', exact: true }).click()
    await page.getByText('Unchanged since it was saved').click()
    await expect(page.getByText('Version 2 (current)')).toBeVisible()
    await app.captureState('integrity/history')

    await app.open('/gallery')
    await page.evaluate(async (path) => {
        const { fileSystem, photoQueue } = window.trigpoint.dependencies
        await fileSystem.writeFile(
            path,
            new Uint8Array([...(await fileSystem.readBytes(path)), 0]),
        )
        photoQueue.pause()
    }, STAMPED_PATH)
    await app.pushRoute('/photo/sample-1')
    await expect(page.getByText('Checking the file')).toBeVisible()
    await app.captureState('integrity/checking')

    await page.evaluate(() => {
        window.trigpoint.dependencies.photoQueue.start()
    })
    await expect(page.getByText(/^Changed since/)).toBeVisible()
    await app.captureState('integrity/changed')

    await page.getByRole('button', { name: 'Back', exact: true }).click()
    await page.evaluate((path) => {
        window.trigpoint.dependencies.fileSystem.deleteFile(path)
    }, STAMPED_PATH)
    await app.pushRoute('/photo/sample-1')
    await page.getByText('No file to check').scrollIntoViewIfNeeded()
    await app.captureState('integrity/missing')
})

test('the photo verification screen', async ({ app, page }, testInfo) => {
    const filePath = testInfo.outputPath('IMG-20270108-0012.jpg')
    const chooseFile = () =>
        app.pickFiles([filePath], () =>
            page.getByRole('button', { name: /^Choose/ }).click(),
        )
    await app.open('/verify-photo', { samples: SAMPLES })
    await app.captureState('verify-photo/start')

    const base64 = await page.evaluate(
        (path) => window.trigpoint.dependencies.fileSystem.readBase64(path),
        STAMPED_PATH,
    )
    writeFileSync(filePath, base64, 'base64')
    await chooseFile()
    await expect(page.getByText('Exact match')).toBeVisible()
    await app.captureState('verify-photo/match')

    writeFileSync(filePath, 'other')
    await chooseFile()
    await expect(page.getByText('No match', { exact: true })).toBeVisible()
    await app.captureState('verify-photo/no-match')

    await page.evaluate(() => {
        Object.assign(window.trigpoint.dependencies.fileSystem, {
            hashFile: () => Promise.reject(new Error('Simulated read error')),
        })
    })
    await chooseFile()
    await expect(page.getByText('The file could not be read')).toBeVisible()
    await app.captureState('verify-photo/failed')
})
