import type { Page } from '@playwright/test'
import { expect, test } from '../browser/fixtures'
import { getButton } from '../browser/locators'
import {
    IMPORT_FIXTURE_DIRECTORY,
    importFixtures,
    waitForImport,
} from '../browser/reportActions'

/** Imports and exports wait for the photo queue, so pausing it keeps their progress dialog open. */
async function setPhotoQueuePaused(page: Page, isPaused: boolean) {
    await page.evaluate((shouldPause) => {
        window.trigpoint.dependencies.photoQueue[
            shouldPause ? 'pause' : 'start'
        ]()
    }, isPaused)
}

test('empty reports and imports', async ({ page, app }) => {
    await app.open('/reports')
    await expect(page.getByText('No reports yet')).toBeVisible()
    await app.captureState('reports/empty')

    await getButton(page, 'New report').click()
    await expect(page.getByText('No photos match')).toBeVisible()
    await app.captureState('report-builder/no-match')

    await getButton(page, 'Manual selection').click()
    await app.captureState('report-builder/manual-empty')

    await setPhotoQueuePaused(page, true)
    await importFixtures(page, app, ['unreadable.jpg', 'orientation_1.jpg'])
    await expect(page.getByText('1 of 2')).toBeVisible()
    await app.captureState('report-builder/importing')

    await setPhotoQueuePaused(page, false)
    await expect(page.getByText('1 file was not imported')).toBeVisible()
    await app.captureState('report-builder/import-failed')

    await getButton(page, 'OK').click()
    await app.pickFiles(['dev/scenes/mast.jpg', 'dev/scenes/pylon.jpg'], () =>
        getButton(page, 'Import from gallery').click(),
    )
    await waitForImport(page, 2)
    await expect(page.getByText('2 photos imported')).toBeHidden()
    await app.captureState('report-builder/undated')

    await getButton(page, 'Select photos').click()
    await page.getByRole('checkbox', { name: 'mast' }).click()
    await page.getByRole('checkbox', { name: 'pylon' }).click()
    await app.captureState('report-builder/selection')
})

test('report filters', async ({ page, app }) => {
    await app.open('/reports', {
        samples: { photoCount: 2100, stampedCount: 0 },
    })
    await getButton(page, 'New report').click()

    const filterLabels = {
        today: 'Today',
        last1: 'Last 1 day',
        last7: 'Last 7 days',
        last30: 'Last 1 month',
        range: 'Custom range',
    }
    for (const [type, label] of Object.entries(filterLabels)) {
        await getButton(page, label).click()
        await app.captureState(`report-builder/${type}`)
    }

    await getButton(page, /^From/).click()
    await app.pickDateTime('2099-01-01')
    await expect(
        page.getByText('The first day must not be after'),
    ).toBeVisible()
    await app.captureState('report-builder/invalid-range')

    await getButton(page, /^From/).click()
    await app.pickDateTime('2020-01-01')
    await page.getByLabel('Title').fill('')
    await expect(page.getByText('A report holds up to 2,000')).toBeVisible()
    await app.captureState('report-builder/over-limit')

    await getButton(page, 'Manual selection').click()
    await getButton(page, 'Choose photos').click()
    await page.getByTestId('photo-tile').nth(0).click()
    await page.getByTestId('photo-tile').nth(4).click()
    await app.captureState('report-builder/manual-selection')
})

test('report export and history', async ({ page, app }) => {
    await app.open('/reports', { samples: { photoCount: 8, stampedCount: 0 } })
    await getButton(page, 'New report').click()
    await page.getByLabel('Title').fill('Daily site inspection')
    await page.getByLabel('Project', { exact: true }).fill('Bridge')

    await getButton(page, 'PDF options').click()
    await page
        .getByLabel('Summary')
        .fill(
            'Bearings on the north pier are in good condition. Pump 3 leaks at the flange.',
        )
    await app.captureState('report-builder/options')
    await getButton(page, 'Done').click()

    const printPdf = await page.evaluateHandle(() => window.trigpointPrintPdf)
    await page.evaluate(() => {
        window.trigpointPrintPdf = () =>
            Promise.reject(new Error('Simulated print failure'))
    })
    await setPhotoQueuePaused(page, true)
    await getButton(page, 'Export PDF').click()
    await expect(page.getByText('Making the PDF')).toBeVisible()
    await app.captureState('report-builder/exporting')

    await setPhotoQueuePaused(page, false)
    await expect(page.getByText('The PDF could not be made')).toBeVisible()
    await app.captureState('report-builder/failed')

    await printPdf.evaluate((originalFunction) => {
        window.trigpointPrintPdf = originalFunction
    })
    await getButton(page, 'Retry').click()
    await expect(page.getByText('Your report is ready')).toBeVisible()
    await app.captureState('report-builder/done')

    await getButton(page, 'Done').click()
    await page.evaluate(async () => {
        const { fileSystem, reportStore } = window.trigpoint.dependencies
        const pdfPaths = ['Reports/audit/1.pdf', 'Reports/audit/2.pdf']
        for (const path of pdfPaths) {
            await fileSystem.writeFile(path, new Uint8Array(9_400_000))
        }
        for (const report of await reportStore.loadReports()) {
            await reportStore.saveReport({
                ...report,
                pdfPaths,
                id: 'audit',
                title: 'Quarterly condition audit of the northern transmission line',
                projectName: 'Grid survey',
                photoIds: Array.from({ length: 400 }, () => 'linked-3'),
                createdAt: new Date(Date.now() - 300_000_000).toISOString(),
            })
        }
    })
    await getButton(page, 'New report').click()
    await page.getByLabel('Title').fill('Handover photos')
    await getButton(page, 'Back').click()
    await app.captureState('reports/history')

    await getButton(page, /^Quarterly/).click()
    await expect(page.getByText('Share volume 2 of 2')).toBeVisible()
    await app.captureState('reports/actions')

    await getButton(page, 'Delete').click()
    await app.captureState('reports/delete')
})

test('company details', async ({ page, app }) => {
    await app.open('/company')
    await app.captureState('company/empty')

    await getButton(page, /^Company name/).click()
    await page.getByRole('textbox').fill('Northgate Surveying Ltd')
    await getButton(page, 'Save').click()
    await app.pickFiles([`${IMPORT_FIXTURE_DIRECTORY}/logo.png`], () =>
        getButton(page, 'Add logo').click(),
    )
    await page.getByRole('switch').click()
    await app.captureState('company/filled')

    await app.pickFiles([`${IMPORT_FIXTURE_DIRECTORY}/unreadable.jpg`], () =>
        getButton(page, 'Change logo').click(),
    )
    await expect(page.getByText('Damaged, or not a picture')).toBeVisible()
    await app.captureState('company/logo-refused')
})
