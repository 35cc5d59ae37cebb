import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { buildNativeError } from '../../../test/nativeMocks/responses'
import { createDeviceDirectoryPicker } from './directoryPicker'
import { createDeviceFileSystem } from './fileSystem'

const { pickDirectory } = createDeviceDirectoryPicker()

function selectDirectory(directory: Directory) {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory)
    return pickDirectory()
}

it('resolves with null on cancel', async () => {
    const code =
        Platform.OS === 'ios'
            ? 'ERR_FILE_PICKING_CANCELLED'
            : 'ERR_PICKER_CANCELLED'
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(
        buildNativeError(code),
    )

    expect(await pickDirectory()).toBeNull()
})

it('rejects with any other picker error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(
        buildNativeError('ERR_MISSING_ACTIVITY'),
    )

    await expect(pickDirectory()).rejects.toThrow('ERR_MISSING_ACTIVITY')
})

it('copies a file into a new subdirectory under its own name', async () => {
    await createDeviceFileSystem().writeFile('Photos/विहीर #1.jpg', 'abc')
    const root = await selectDirectory(Paths.cache)

    await root?.createDirectory('backup').addFile('Photos/विहीर #1.jpg')

    const files = root?.listDirectories()[0]?.listFiles()
    expect(files?.map((file) => file.name)).toEqual(['विहीर #1.jpg'])
})

it('omits the volume from the name of a top-level Android directory', async () => {
    const root = await selectDirectory(
        new Directory(
            'content://com.android.externalstorage.documents/tree/primary%3ABackups',
        ),
    )

    expect(root?.name).toBe('Backups')
})

it.each([
    ['com.android.externalstorage.documents', 'primary%3ABackups%2Fa.jpg'],
    ['com.android.providers.downloads.documents', 'msf%3A1042'],
])(
    'lists the display name of a file in the provider %s',
    async (authority, documentId) => {
        const directory = new Directory(`content://${authority}/tree/root`)
        jest.spyOn(directory, 'list').mockReturnValue([
            new File(`${directory.uri}/document/${documentId}`),
        ])
        jest.spyOn(directory, 'info').mockReturnValue({
            exists: true,
            files: ['a.jpg'],
        })

        const root = await selectDirectory(directory)

        expect(root?.listFiles().map(({ name }) => name)).toEqual(['a.jpg'])
    },
)
