import { screen } from '@testing-library/react-native'
import { pressButton } from '../../../test/actions/userActions'
import { buildPhoto } from '../../../test/builders/photos'
import { advanceTime, renderApp } from '../../../test/harness/renderApp'
import { getStampedPath } from '../../domain/storagePaths'

async function openVerifyPhoto() {
    const photo = buildPhoto({ id: 'bridge-12', fileName: 'Bridge_12' })
    const app = await renderApp({ route: '/verify-photo', photos: [photo] })
    const { fileSystem, photoPicker } = app.services
    return {
        ...app,
        copyUri: fileSystem.addExternalFile(
            await fileSystem.readBytes(getStampedPath(photo)),
        ),
        chooseFile: async (uri: string | null) => {
            photoPicker.selection.file =
                uri === null ? null : { uri, name: 'received.jpg' }
            await pressButton(app.user, /^Choose (a|another) file$/)
            await advanceTime()
        },
    }
}

describe('VerifyPhotoScreen', () => {
    it('names the photo and the version that a file matches', async () => {
        const { chooseFile, copyUri } = await openVerifyPhoto()

        await chooseFile(copyUri)

        expect(screen.getByText('Exact match')).toBeOnTheScreen()
        expect(screen.getByText('Bridge_12')).toBeOnTheScreen()
        expect(screen.getByText('Version 1 (current)')).toBeOnTheScreen()
    })

    it('opens the matching photo', async () => {
        const { chooseFile, copyUri, getPathname, user } =
            await openVerifyPhoto()
        await chooseFile(copyUri)

        await pressButton(user, /Bridge_12/)
        await advanceTime()

        expect(getPathname()).toBe('/photo/bridge-12')
    })

    it('reports a file that matches no photo', async () => {
        const { chooseFile, services } = await openVerifyPhoto()

        await chooseFile(
            services.fileSystem.addExternalFile(Buffer.from('other')),
        )

        expect(screen.getByText('No match')).toBeOnTheScreen()
    })

    it('replaces an earlier result with an error for an unreadable file', async () => {
        const { chooseFile, copyUri } = await openVerifyPhoto()
        await chooseFile(copyUri)

        await chooseFile('file:///cache/deleted')

        expect(screen.getByText('The file could not be read')).toBeOnTheScreen()
        expect(screen.queryByText('Exact match')).not.toBeOnTheScreen()
    })

    it('keeps the result when the picker is canceled', async () => {
        const { chooseFile, copyUri } = await openVerifyPhoto()
        await chooseFile(copyUri)

        await chooseFile(null)

        expect(screen.getByText('Exact match')).toBeOnTheScreen()
    })
})
