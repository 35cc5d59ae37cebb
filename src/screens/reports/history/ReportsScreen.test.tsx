import { screen } from '@testing-library/react-native'
import { pressButton } from '../../../../test/actions/userActions'
import { buildPhoto } from '../../../../test/builders/photos'
import {
    buildPickedPhoto,
    buildReport,
} from '../../../../test/builders/reports'
import { advanceTime, renderApp } from '../../../../test/harness/renderApp'

const FIRST_PDF_PATH = 'Reports/report-1/export/1.pdf'
const SECOND_PDF_PATH = 'Reports/report-1/export/2.pdf'

function renderHistory(pdfPaths = [FIRST_PDF_PATH]) {
    return renderApp({
        route: '/reports',
        photos: [
            buildPhoto({ id: 'pier', capturedAt: '2027-01-04T10:00:00.000Z' }),
        ],
        seedData: async ({ fileSystem, reportStore }) => {
            await Promise.all(
                pdfPaths.map((path) => fileSystem.writeFile(path, '%PDF')),
            )
            await reportStore.saveReport(
                buildReport({ photoIds: ['pier'], pdfPaths }),
            )
        },
    })
}

describe('ReportsScreen', () => {
    it('resumes a draft after a restart', async () => {
        const { user, services, unmountApp } = await renderApp({
            route: '/reports',
        })
        await pressButton(user, 'New report')
        await user.paste(screen.getByLabelText('Title'), 'Handover')
        await unmountApp()

        const restartedApp = await renderApp({ services, route: '/reports' })
        await pressButton(restartedApp.user, /^Handover/)

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Handover')
    })

    it('deletes a draft after confirmation', async () => {
        const { user } = await renderApp({
            route: '/reports',
            seedData: ({ reportDraftStore }) =>
                reportDraftStore.updateState({
                    draft: buildReport(),
                    hasChanges: true,
                }),
        })

        await pressButton(user, 'Delete draft Site inspection')
        await pressButton(user, 'Delete')

        expect(screen.getByText('No reports yet')).toBeOnTheScreen()
    })

    it('imports the photos that were being picked when the activity was destroyed', async () => {
        const { user, services, unmountApp } = await renderApp({
            route: '/reports',
        })
        jest.spyOn(services.photoPicker, 'pickPhotos').mockReturnValue(
            new Promise(() => undefined),
        )
        await pressButton(user, 'New report')
        await pressButton(user, 'Import from gallery')
        await unmountApp()
        services.photoPicker.selection.pendingPhotos = [
            buildPickedPhoto(services, 'orientation_1.jpg'),
        ]

        await renderApp({ services, route: '/reports' })
        await advanceTime()

        expect(screen.getByTestId('photo-tile')).toHaveAccessibleName(
            /^orientation_1/,
        )
    })

    it('shares a stored PDF again', async () => {
        const { user, services } = await renderHistory()

        await pressButton(user, 'Share Site inspection')

        expect(services.fileSharer.sharedFiles).toMatchObject([
            { path: FIRST_PDF_PATH },
        ])
    })

    it('shares the chosen volume', async () => {
        const { user, services } = await renderHistory([
            FIRST_PDF_PATH,
            SECOND_PDF_PATH,
        ])

        await pressButton(user, 'Share Site inspection')
        await pressButton(user, /^Share volume 2 of 2/)

        expect(services.fileSharer.sharedFiles).toMatchObject([
            { path: SECOND_PDF_PATH },
        ])
    })

    it('explains a missing PDF', async () => {
        const { user, services } = await renderHistory()
        services.fileSystem.deleteFile(FIRST_PDF_PATH)

        await pressButton(user, 'Share Site inspection')

        expect(
            screen.getByText(/^This PDF is no longer on this phone/),
        ).toBeOnTheScreen()
    })

    it("exports a report's photos as CSV", async () => {
        const { user, services } = await renderHistory()

        await pressButton(user, /^Site inspection/)
        await pressButton(user, /^Other formats/)
        await pressButton(user, /^Spreadsheet/)
        await advanceTime()

        expect(
            Buffer.from(
                services.fileSharer.sharedFiles[0]?.bytes ?? [],
            ).toString(),
        ).toContain('pier.jpg')
    })

    it('replaces an edited report with its new export', async () => {
        const { user, dependencies, getPathname } = await renderHistory()
        await pressButton(user, /^Site inspection/)
        await pressButton(user, 'Edit')
        await user.paste(screen.getByLabelText('Title'), 'Revised')

        await pressButton(user, 'Export PDF')
        await advanceTime(2000)
        await pressButton(user, 'Done')

        expect(getPathname()).toBe('/reports')
        expect(await dependencies.reportStore.loadReports()).toMatchObject([
            { title: 'Revised', photoIds: ['pier'] },
        ])
    })

    it('deletes a report and its PDF but not its photos', async () => {
        const { user, services, dependencies } = await renderHistory()

        await pressButton(user, /^Site inspection/)
        await pressButton(user, 'Delete')
        await pressButton(user, 'Delete')

        expect(screen.getByText('No reports yet')).toBeOnTheScreen()
        expect(services.fileSystem.hasFile(FIRST_PDF_PATH)).toBe(false)
        expect(dependencies.photoStore.getPhoto('pier')?.deletedAt).toBeNull()
    })
})
