import { screen } from '@testing-library/react-native'
import { pressButton } from '../../../test/actions/userActions'
import { buildPhoto } from '../../../test/builders/photos'
import {
    advanceTime,
    renderApp,
    type RenderAppOptions,
} from '../../../test/harness/renderApp'
import { getStampedPath } from '../../domain/storagePaths'
import { editPhotoNote } from '../../workflows/library/editPhotoNote'

const PHOTO = buildPhoto()
const UNCHANGED_TEXT = 'Unchanged since it was saved'

async function openPhotoDetail(seedData?: RenderAppOptions['seedData']) {
    const app = await renderApp({
        route: `/photo/${PHOTO.id}`,
        photos: [PHOTO],
        seedData,
    })
    await advanceTime()
    return app
}

describe('IntegrityCard', () => {
    it('reports an intact file as unchanged', async () => {
        await openPhotoDetail()

        expect(screen.getByText(UNCHANGED_TEXT)).toBeOnTheScreen()
    })

    it('makes no claim while the file is being hashed', async () => {
        const { services, setAppState } = await openPhotoDetail()
        jest.spyOn(services.fileSystem, 'hashFile').mockReturnValue(
            new Promise(() => undefined),
        )

        await setAppState('active')
        await advanceTime()

        expect(screen.getByText('Checking the file')).toBeOnTheScreen()
        expect(screen.queryByText(UNCHANGED_TEXT)).not.toBeOnTheScreen()
    })

    it('reports a file that changed while the app was in the background', async () => {
        const { services, setAppState } = await openPhotoDetail()
        await setAppState('background')
        await services.fileSystem.writeFile(getStampedPath(PHOTO), 'changed')

        await setAppState('active')

        expect(
            await screen.findByText('Changed since it was saved'),
        ).toBeOnTheScreen()
    })

    it('reports a missing file', async () => {
        const { services, setAppState } = await openPhotoDetail()
        services.fileSystem.deleteFile(getStampedPath(PHOTO))

        await setAppState('active')

        expect(await screen.findByText('No file to check')).toBeOnTheScreen()
    })

    it('does not report a read error as a change', async () => {
        const { services, setAppState } = await openPhotoDetail()
        jest.spyOn(services.fileSystem, 'hashFile').mockRejectedValue(
            new Error('EIO'),
        )

        await setAppState('active')

        expect(
            await screen.findByText('The file could not be checked'),
        ).toBeOnTheScreen()
    })

    it('opens the history with the hash of each saved file', async () => {
        const { user } = await openPhotoDetail((dependencies) =>
            editPhotoNote(dependencies, PHOTO.id, 'Pump 3'),
        )

        await pressButton(user, new RegExp(UNCHANGED_TEXT))

        expect(screen.getByText('Photo taken')).toBeOnTheScreen()
        expect(screen.getByText('Version 2 (current)')).toBeOnTheScreen()
        expect(
            screen.getAllByText(/^(?:[\dA-F]{4}\s){15}[\dA-F]{4}$/),
        ).toHaveLength(3)
    })
})
