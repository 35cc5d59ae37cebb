import { screen } from '@testing-library/react-native'
import { pressButton } from '../actions/userActions'
import { buildPhoto } from '../builders/photos'
import { advanceTime, renderApp } from '../harness/renderApp'

async function deleteOnlyPhoto() {
    const app = await renderApp({
        route: '/gallery',
        photos: [buildPhoto({ directoryName: 'Bridge', fileName: 'Pier_1' })],
    })
    await pressButton(app.user, /^Pier_1/)
    await pressButton(app.user, 'Delete')
    await advanceTime()
    return app
}

describe('recycle bin restore', () => {
    it('removes a deleted photo from the gallery', async () => {
        await deleteOnlyPhoto()

        expect(
            screen.getByText('No photos yet — take your first'),
        ).toBeOnTheScreen()
    })

    it('returns a restored photo to the same directory', async () => {
        const { user, services } = await deleteOnlyPhoto()

        await pressButton(user, 'Open menu')
        await advanceTime()
        // The drawer unhides its content through animated props, which Jest does not apply.
        await user.press(
            screen.getByText('Recycle bin', { includeHiddenElements: true }),
        )
        await user.press(screen.getByRole('checkbox', { name: /Pier_1/ }))
        await pressButton(user, 'Restore')
        await pressButton(user, 'Back')
        await advanceTime()

        expect(
            screen.getByRole('button', { name: /^Pier_1/ }),
        ).toBeOnTheScreen()
        expect(services.fileSystem.listFileNames('Photos/Bridge')).toEqual([
            'Pier_1.jpg',
        ])
    })
})
