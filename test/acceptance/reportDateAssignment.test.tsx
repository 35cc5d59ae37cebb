import { screen } from '@testing-library/react-native'
import { pressButton } from '../actions/userActions'
import { buildPickedPhoto } from '../builders/reports'
import { advanceTime, renderApp } from '../harness/renderApp'

async function importAndSelectPhotos() {
    const app = await renderApp({
        route: '/reports',
        now: '2027-03-10T12:00:00.000Z',
    })
    const { user, services } = app
    services.photoPicker.selection.photos = [
        buildPickedPhoto(services, 'orientation_1.jpg'),
        buildPickedPhoto(services, 'orientation_6.jpg'),
    ]

    await pressButton(user, 'New report')
    await pressButton(user, 'Manual selection')
    await pressButton(user, 'Import from gallery')
    await advanceTime()
    await user.longPress(screen.getByRole('button', { name: /^orientation_1/ }))
    await user.press(screen.getByRole('checkbox', { name: /^orientation_6/ }))
    await pressButton(user, 'Assign date')
    return app
}

async function exportAssignedPhotos() {
    const { user, services, pickDateTime } = await importAndSelectPhotos()
    await pickDateTime(new Date('2027-03-03T12:00:00'))
    await pressButton(user, 'Export PDF')
    await advanceTime(2000)
    return services
}

describe('imported photos and date assignment', () => {
    it.each(['00:00', '23:59'])(
        'moves imports from Undated to 3 March when the picker returns %s',
        async (time) => {
            const { pickDateTime } = await importAndSelectPhotos()
            expect(
                screen.getAllByRole('heading', { name: 'Undated' }),
            ).not.toHaveLength(0)

            await pickDateTime(new Date(`2027-03-03T${time}:00`))
            await advanceTime()

            expect(
                screen.getAllByRole('heading', { name: /^Wed,? 3 Mar$/ }),
            ).not.toHaveLength(0)
            expect(screen.queryByText('Undated')).not.toBeOnTheScreen()
            expect(screen.getAllByTestId('photo-tile')).toHaveLength(2)
        },
    )

    it('lists both imports under 3 March in the exported PDF', async () => {
        const services = await exportAssignedPhotos()

        const html = services.pdfPrinter.requests
            .map((request) => request.html)
            .join('')
        expect(
            html.match(/Undated|Wednesday,? 3 March 2027|orientation_\d/g),
        ).toEqual([
            expect.stringContaining('3 March'),
            'orientation_1',
            'orientation_6',
        ])
    })

    it('shares the exported PDF', async () => {
        const services = await exportAssignedPhotos()

        expect(services.fileSharer.sharedFiles).toMatchObject([
            { mimeType: 'application/pdf' },
        ])
    })

    it('opens the picker on the EXIF date', async () => {
        const { pickDateTime } = await importAndSelectPhotos()

        const { value } = await pickDateTime(null)

        expect(value.toDateString()).toBe('Tue Feb 20 2024')
    })
})
