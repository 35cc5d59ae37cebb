import { act, screen } from '@testing-library/react-native'
import { pressButton } from '../../../../test/actions/userActions'
import { buildPhoto } from '../../../../test/builders/photos'
import {
    buildPickedPhoto,
    buildReport,
} from '../../../../test/builders/reports'
import {
    advanceTime,
    renderApp,
    type RenderedApp,
} from '../../../../test/harness/renderApp'
import { waitForDelay } from '../../../workflows/timers'

function renderBuilder() {
    return renderApp({
        route: '/report-builder',
        photos: [
            buildPhoto({ id: 'pier', projectName: 'Bridge' }),
            buildPhoto({ id: 'valve' }),
        ],
        seedData: async ({ projectStore, reportDraftStore }) => {
            await projectStore.updateState({
                projects: [{ name: 'Bridge', isArchived: false }],
            })
            await reportDraftStore.updateState({
                draft: buildReport({ filter: { type: 'last1' } }),
            })
        },
    })
}

async function runPhotoAction({ user }: RenderedApp, actionLabel: string) {
    await pressButton(user, 'Select photos')
    await user.press(screen.getByRole('checkbox', { name: /^valve/ }))
    await pressButton(user, actionLabel)
}

describe('ReportBuilderScreen', () => {
    it('restricts the preview to the chosen project', async () => {
        const { user } = await renderBuilder()

        await pressButton(user, 'All projects')
        await user.press(screen.getByRole('radio', { name: 'Bridge' }))

        expect(screen.getByTestId('photo-tile')).toHaveAccessibleName(/^pier/)
    })

    it('refuses to export a range that ends before it starts', async () => {
        const { user, pickDateTime } = await renderBuilder()

        await pressButton(user, 'Custom range')
        await pressButton(user, /^From/)
        await pickDateTime(new Date('2027-02-01T12:00:00'))

        expect(
            screen.getByText('The first day must not be after the last day.'),
        ).toBeOnTheScreen()
        expect(
            screen.getByRole('button', { name: 'Export PDF' }),
        ).toBeDisabled()
    })

    it('restores a manual selection after another filter', async () => {
        const { user } = await renderBuilder()
        await pressButton(user, 'Manual selection')
        await pressButton(user, 'Choose photos')
        await user.press(screen.getByRole('checkbox', { name: /^valve/ }))
        await pressButton(user, 'Done')

        await pressButton(user, 'Last 7 days')
        await pressButton(user, 'Manual selection')

        expect(screen.getByTestId('photo-tile')).toHaveAccessibleName(/^valve/)
    })

    it('restores a photo that was excluded from the report', async () => {
        const app = await renderBuilder()
        await runPhotoAction(app, 'Remove from report')
        expect(screen.getByTestId('photo-tile')).toHaveAccessibleName(/^pier/)

        await pressButton(app.user, 'Put back')

        expect(screen.getAllByTestId('photo-tile')).toHaveLength(2)
    })

    it('keeps a camera photo and its capture time when it is assigned a date outside the filter', async () => {
        const app = await renderBuilder()

        await runPhotoAction(app, 'Assign date')
        await app.pickDateTime(new Date('2026-03-03T12:00:00'))

        expect(screen.getByText('Moved to 3 March 2026')).toBeOnTheScreen()
        expect(
            screen.getByRole('button', { name: 'valve · 14:32' }),
        ).toBeOnTheScreen()
    })

    it('clears an assigned date', async () => {
        const app = await renderBuilder()
        await runPhotoAction(app, 'Assign date')
        await app.pickDateTime(new Date('2026-03-03T12:00:00'))

        await runPhotoAction(app, 'Clear date')

        expect(
            app.dependencies.photoStore.getPhoto('valve')?.assignedDate,
        ).toBeNull()
    })

    it('names a file that cannot be imported', async () => {
        const { user, services } = await renderBuilder()
        services.photoPicker.selection.photos = [
            'unreadable.jpg',
            'orientation_1.jpg',
        ].map((name) => buildPickedPhoto(services, name))

        await pressButton(user, 'Import from gallery')
        await advanceTime()

        expect(screen.getByText('unreadable.jpg')).toBeOnTheScreen()
        expect(screen.getByText('1 photo imported')).toBeOnTheScreen()
    })

    it('names the limit when 201 files are picked', async () => {
        const { user, services } = await renderBuilder()
        services.photoPicker.selection.photos = Array.from(
            { length: 201 },
            () => buildPickedPhoto(services, 'orientation_1.jpg'),
        )

        await pressButton(user, 'Import from gallery')

        expect(
            await screen.findByText(
                'You can import up to 200 photos at a time.',
            ),
        ).toBeOnTheScreen()
    })

    it('prints with the chosen PDF options', async () => {
        const { user, services } = await renderBuilder()
        await pressButton(user, 'PDF options')
        await user.paste(screen.getByLabelText('Summary'), 'Pump 3 leaks')
        await user.press(screen.getByRole('radio', { name: 'Letter' }))
        await pressButton(user, 'Done')

        await pressButton(user, 'Export PDF')
        await advanceTime(2000)

        const [request] = services.pdfPrinter.requests
        expect(request).toMatchObject({ width: 612, height: 792 })
        expect(request?.html).toContain('Pump 3 leaks')
    })

    it('exports on Retry after a print failure', async () => {
        const { user, services } = await renderBuilder()
        jest.spyOn(services.pdfPrinter, 'printToFile').mockRejectedValueOnce(
            new Error('Out of memory'),
        )
        await pressButton(user, 'Export PDF')
        await advanceTime()

        await pressButton(user, 'Retry')
        await advanceTime(2000)

        expect(screen.getByText('Your report is ready')).toBeOnTheScreen()
    })

    it('saves and shares nothing after Cancel', async () => {
        const { user, services, dependencies } = await renderBuilder()
        const { printToFile } = services.pdfPrinter
        jest.spyOn(services.pdfPrinter, 'printToFile').mockImplementation(
            async (request) => {
                await waitForDelay(1000)
                return printToFile(request)
            },
        )
        await pressButton(user, 'Export PDF')

        await pressButton(user, 'Cancel')
        await advanceTime(3000)

        expect(await act(dependencies.reportStore.loadReports)).toEqual([])
        expect(services.fileSharer.sharedFiles).toEqual([])
        expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled()
    })
})
