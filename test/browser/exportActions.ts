import type { Page } from '@playwright/test'
import type { ReportOptions } from '../../src/domain/report'
import { REPORT_OPTIONS } from '../builders/exports'
import type { AppDriver } from './appDriver'

/** Selects the first `photoCount` photos in the gallery and opens the export sheet. */
export async function openExportSheet(page: Page, photoCount: number) {
    await page.getByRole('button', { name: 'Select photos' }).click()
    for (let index = 0; index < photoCount; index += 1) {
        await page.getByTestId('photo-tile').nth(index).click()
    }
    await page.getByRole('button', { name: 'Export' }).click()
}

/** Opens the builder with every photo of the library and starts the export. */
export async function startPdfExport(
    app: AppDriver,
    page: Page,
    options?: Partial<ReportOptions>,
) {
    await page.evaluate(
        async (reportOptions) => {
            const { photoStore, reportDraftStore } =
                window.trigpoint.dependencies
            await photoStore.waitForAllShards()
            const photoIds = window.trigpoint.getPhotos().map(({ id }) => id)
            await reportDraftStore.updateState({
                draft: {
                    ...reportOptions,
                    id: 'report-1',
                    filter: { type: 'manual', photoIds },
                    projectFilter: null,
                    importedPhotoIds: [],
                    pinnedPhotoIds: [],
                    excludedPhotoIds: [],
                },
            })
        },
        { ...REPORT_OPTIONS, ...options },
    )
    await app.pushRoute('/report-builder')
    await page.getByRole('button', { name: 'Export PDF' }).click()
}

export function shareWithButton(app: AppDriver, page: Page, name: string) {
    return app.waitForSharedFile(() =>
        page.getByRole('button', { name }).click(),
    )
}

/** Exports a report of one volume, which opens the share sheet by itself. */
export async function exportLibraryPdf(
    app: AppDriver,
    page: Page,
    options?: Partial<ReportOptions>,
) {
    const pdf = await app.waitForSharedFile(() =>
        startPdfExport(app, page, options),
    )
    await page.getByRole('button', { name: 'Done' }).click()
    await page
        .getByRole('button', { name: 'Export PDF' })
        .waitFor({ state: 'detached' })
    return pdf
}
