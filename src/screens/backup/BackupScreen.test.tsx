import { screen } from '@testing-library/react-native'
import {
    backUpLibrary,
    corruptFiles,
    createLibrary,
} from '../../../test/actions/backupActions'
import { pressButton, takePhoto } from '../../../test/actions/userActions'
import { buildPhoto } from '../../../test/builders/photos'
import { createFakeServices } from '../../../test/fakes/createFakeServices'
import {
    createDirectoryTree,
    createFakeExternalDirectory,
} from '../../../test/fakes/fakeExternalDirectory'
import {
    advanceTime,
    renderApp,
    type RenderAppOptions,
} from '../../../test/harness/renderApp'

async function renderBackupScreen(
    options: RenderAppOptions = {},
    tree = createDirectoryTree(),
) {
    const app = await renderApp({ route: '/backup', ...options })
    const { directoryPicker, fileSystem } = app.services
    directoryPicker.selection.directory = createFakeExternalDirectory(
        fileSystem,
        'Documents',
        tree,
    )
    return app
}

it('reports how many photos are in the backup', async () => {
    const { user } = await renderBackupScreen({
        photos: [buildPhoto(), buildPhoto()],
    })

    await pressButton(user, 'Back up to a folder')

    expect(
        await screen.findByText('2 photos are in the backup.'),
    ).toBeOnTheScreen()
})

it('explains a failed backup', async () => {
    const { user, services } = await renderBackupScreen({
        photos: [buildPhoto()],
    })
    jest.spyOn(services.fileSystem, 'readBytes').mockRejectedValue(
        new Error('Disk full'),
    )

    await pressButton(user, 'Back up to a folder')

    expect(
        await screen.findByText(/Your earlier backup is unchanged/),
    ).toBeOnTheScreen()
})

it('reports how many photos were restored', async () => {
    const { tree } = await backUpLibrary(await createLibrary(2))
    const { user } = await renderBackupScreen({}, tree)

    await pressButton(user, /Restore from a backup/)

    expect(await screen.findByText('2 photos were restored.')).toBeOnTheScreen()
})

it('names a photo that is damaged in the backup', async () => {
    const { tree } = await backUpLibrary(await createLibrary(1))
    corruptFiles(tree, /\.jpg$/)
    const { user } = await renderBackupScreen({}, tree)

    await pressButton(user, /Restore from a backup/)

    expect(await screen.findByText('Site/1.jpg')).toBeOnTheScreen()
})

it('explains that a directory holds no backup', async () => {
    const { user } = await renderBackupScreen()

    await pressButton(user, /Restore from a backup/)

    expect(
        await screen.findByText(/This folder has no Trigpoint backup/),
    ).toBeOnTheScreen()
})

it('removes the originals of finished photos only', async () => {
    const photos = [
        buildPhoto({ id: 'finished' }),
        buildPhoto({ id: 'pending', status: 'pending_sync' }),
    ]
    const { user, services } = await renderBackupScreen({ photos })

    await pressButton(user, /Remove originals/)
    await user.press(await screen.findByLabelText('Remove originals'))
    await screen.findByText('Originals removed · 1 photo')

    expect(services.fileSystem.listFileNames('.internal/originals')).toEqual([
        'pending.jpg',
    ])
})

it("copies a new photo to the device's gallery once copies are switched on", async () => {
    const { user, services } = await renderBackupScreen({
        settings: { fileNamePattern: '{seq}' },
    })
    await user.press(screen.getByRole('switch', { name: /Copy new photos/ }))
    await pressButton(user, 'Back')
    await advanceTime()

    await takePhoto(user)

    expect(services.mediaLibrary.savedPaths).toEqual([
        expect.stringMatching(/^Photos\/.+\/1\.jpg$/),
    ])
})

it('explains that gallery copies need a permission that was refused', async () => {
    const services = createFakeServices()
    services.permissionManager.stateStore.setState({
        mediaLibrary: 'undetermined',
        promptResult: 'blocked',
    })
    const { user } = await renderBackupScreen({ services })

    await user.press(screen.getByRole('switch', { name: /Copy new photos/ }))

    expect(
        await screen.findByRole('button', { name: 'Open settings' }),
    ).toBeOnTheScreen()
})
