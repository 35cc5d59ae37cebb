import { mkdirSync } from 'node:fs'
import { BLOCKS_PER_PAGE_OPTIONS } from '../../src/domain/report'
import { TRANSLATIONS } from '../../src/i18n/translations'
import { exportLibraryPdf, openExportSheet } from '../browser/exportActions'
import { runCommand } from '../browser/fileTools'
import { expect, test } from '../browser/fixtures'
import { SAMPLE_SENTENCES } from '../builders/exports'

test('the export sheet', async ({ app, page }) => {
    const overrides = [
        { directoryName: 'Bridge', fileName: 'Bridge_2', location: null },
        { directoryName: 'Bridge', fileName: 'Bridge_1' },
    ]
    const zipButton = page.getByRole('button', { name: 'ZIP' })
    await app.open('/gallery', {
        samples: { photoCount: 6, stampedCount: 2, overrides },
    })
    await openExportSheet(page, 1)
    await app.captureState('export/no-position')

    await app.reload()
    await openExportSheet(page, 3)
    await app.captureState('export/formats')

    await page.evaluate(() => {
        window.trigpoint.dependencies.photoQueue.pause()
    })
    await zipButton.click()
    await app.captureState('export/preparing')

    await page.evaluate(async () => {
        const { fileSystem, photoQueue } = window.trigpoint.dependencies
        fileSystem.deleteFile('Photos/Bridge/Bridge_1.jpg')
        await fileSystem.writeFile('Photos/Bridge/Bridge_2.jpg', 'changed')
        photoQueue.start()
    })
    await expect(page.getByText('Ready to share')).toBeVisible()
    await app.captureState('export/problems')

    await app.open('/gallery', {
        simulator: { storage: { availableMegabytes: 20 } },
    })
    await openExportSheet(page, 3)
    await zipButton.click()
    await expect(page.getByText('of free space')).toBeVisible()
    await app.captureState('export/storage-full')
})

function renderPdfPages(pdfPath: string, stateName: string) {
    const outputDirectory = `screenshots/pdf/${stateName}`
    mkdirSync(outputDirectory, { recursive: true })
    runCommand('pdftoppm', [
        '-r',
        '110',
        '-png',
        pdfPath,
        `${outputDirectory}/page`,
    ])
}

test('PDF pages of each density', async ({ app, page }) => {
    const overrides = Object.values(SAMPLE_SENTENCES).map((dynamicNote) => ({
        dynamicNote,
        permanentNote: 'Site A',
    }))
    await app.open('/reports', { samples: { photoCount: 8, overrides } })
    await page.evaluate(() =>
        window.trigpoint.dependencies.companyStore.updateState({
            companyName: 'Northgate Surveying',
            authorName: 'Priya Raman',
        }),
    )

    for (const blocksPerPage of BLOCKS_PER_PAGE_OPTIONS) {
        const { name, path } = await exportLibraryPdf(app, page, {
            blocksPerPage,
            summary: SAMPLE_SENTENCES.english,
            showSignatureLine: true,
        })
        expect(name).toBe('Weekly inspection.pdf')

        renderPdfPages(path, `${blocksPerPage}-per-page`)
    }
})

for (const language of ['ar', 'hi'] as const) {
    test(`PDF pages in ${language}`, async ({ app, page }) => {
        await app.open('/reports', {
            settings: { language },
            samples: { photoCount: 3 },
        })
        const { reports, reportBuilder, pdf } = TRANSLATIONS[language]
        await page.getByRole('button', { name: reports.create }).click()

        const { name, path } = await app.waitForSharedFile(() =>
            page.getByRole('button', { name: reportBuilder.export }).click(),
        )

        expect(name).toBe(`${pdf.defaultTitle}.pdf`)
        renderPdfPages(path, language)
    })
}
