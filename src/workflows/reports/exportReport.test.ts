import { buildPhoto } from '../../../test/builders/photos'
import { createTaskControls } from '../../../test/harness/createTaskControls'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { exportReport } from './exportReport'
import { startReportDraft } from './startReportDraft'

async function setUpDraft() {
    const photos = [buildPhoto()]
    const { dependencies, services } = await createTestDependencies({ photos })
    await startReportDraft(dependencies)
    return {
        dependencies,
        exportDraft: () =>
            exportReport(dependencies, photos, createTaskControls()),
        listPdfPaths: () =>
            services.fileSystem
                .listAllPaths()
                .filter((path) => path.endsWith('.pdf')),
    }
}

describe('exportReport', () => {
    it('deletes the earlier export', async () => {
        const { exportDraft, listPdfPaths } = await setUpDraft()
        await exportDraft()

        const { pdfPaths } = await exportDraft()

        expect(listPdfPaths()).toEqual(pdfPaths)
    })

    it('keeps the earlier export when the record cannot be saved', async () => {
        const { dependencies, exportDraft, listPdfPaths } = await setUpDraft()
        const { pdfPaths } = await exportDraft()
        jest.spyOn(dependencies.keyValueStorage, 'setItem').mockRejectedValue(
            new Error('ENOSPC'),
        )

        await expect(exportDraft()).rejects.toThrow('ENOSPC')

        expect(await dependencies.reportStore.loadReports()).toMatchObject([
            { pdfPaths },
        ])
        expect(listPdfPaths()).toContain(pdfPaths[0])
    })
})
