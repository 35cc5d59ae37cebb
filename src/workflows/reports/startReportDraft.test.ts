import { buildPhoto } from '../../../test/builders/photos'
import { buildReport } from '../../../test/builders/reports'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { getActiveDraft, updateReportDraft } from './editReportDraft'
import { reopenReport, startReportDraft } from './startReportDraft'

const EXPORTED_REPORT = buildReport({
    photoIds: ['first', 'second'],
    pdfPaths: ['Reports/report-1/report.pdf'],
})

describe('startReportDraft', () => {
    it("starts with today's photos of the active project", async () => {
        const { dependencies } = await createTestDependencies({
            settings: { projectName: 'Bridge' },
        })

        await startReportDraft(dependencies)

        expect(getActiveDraft(dependencies)).toMatchObject({
            filter: { type: 'today' },
            projectFilter: 'Bridge',
            projectName: 'Bridge',
        })
    })

    it.each([
        [['Dam', 'Dam'], 'Dam'],
        [['Dam', null], ''],
    ])(
        'names the project of a selection from %j "%s"',
        async (projectNames, expectedName) => {
            const photos = projectNames.map((projectName) =>
                buildPhoto({ projectName }),
            )
            const { dependencies } = await createTestDependencies({
                photos,
                settings: { projectName: 'Bridge' },
            })

            await startReportDraft(
                dependencies,
                photos.map(({ id }) => id),
            )

            expect(getActiveDraft(dependencies).projectName).toBe(expectedName)
        },
    )

    it('reuses the page layout of the latest report', async () => {
        const { dependencies } = await createTestDependencies()
        const layout = {
            blocksPerPage: 4,
            paperSize: 'letter',
            showSignatureLine: true,
        } as const
        await dependencies.reportStore.saveReport(buildReport(layout))

        await startReportDraft(dependencies)

        expect(getActiveDraft(dependencies)).toMatchObject(layout)
    })

    it('archives a changed draft', async () => {
        const { dependencies } = await createTestDependencies()
        await startReportDraft(dependencies)
        await updateReportDraft(dependencies, { summary: 'Pump 3 leaks' })

        await startReportDraft(dependencies)

        expect(await dependencies.reportStore.loadReports()).toMatchObject([
            { summary: 'Pump 3 leaks', pdfPaths: [] },
        ])
    })

    it('drops an unchanged draft', async () => {
        const { dependencies } = await createTestDependencies()
        await startReportDraft(dependencies)

        await startReportDraft(dependencies)

        expect(await dependencies.reportStore.loadReports()).toEqual([])
    })

    it('archives changes to an exported report without replacing that report', async () => {
        const { dependencies } = await createTestDependencies()
        await dependencies.reportStore.saveReport(EXPORTED_REPORT)
        await reopenReport(dependencies, EXPORTED_REPORT)
        await updateReportDraft(dependencies, { title: 'Revised' })

        await startReportDraft(dependencies)

        const reports = await dependencies.reportStore.loadReports()
        expect(reports).toContainEqual(EXPORTED_REPORT)
        expect(reports).toContainEqual(
            expect.objectContaining({ title: 'Revised', pdfPaths: [] }),
        )
    })
})

describe('reopenReport', () => {
    it('selects the photos of the PDF instead of applying the filter again', async () => {
        const { dependencies } = await createTestDependencies()

        await reopenReport(dependencies, EXPORTED_REPORT)

        expect(getActiveDraft(dependencies).filter).toEqual({
            type: 'manual',
            photoIds: ['first', 'second'],
        })
    })

    it('keeps unexported changes to the same report', async () => {
        const { dependencies } = await createTestDependencies()
        await reopenReport(dependencies, EXPORTED_REPORT)
        await updateReportDraft(dependencies, { title: 'Revised' })

        await reopenReport(dependencies, EXPORTED_REPORT)

        expect(getActiveDraft(dependencies).title).toBe('Revised')
    })

    it('moves an archived draft out of the report list', async () => {
        const { dependencies } = await createTestDependencies()
        await dependencies.reportStore.saveReport(buildReport())

        await reopenReport(dependencies, buildReport())

        expect(dependencies.reportDraftStore.getState()).toMatchObject({
            draft: { id: 'report-1' },
            hasChanges: true,
        })
        expect(await dependencies.reportStore.loadReports()).toEqual([])
    })
})
