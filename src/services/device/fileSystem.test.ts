import { File, Paths } from 'expo-file-system'
import { createDeviceFileSystem } from './fileSystem'

// jest-expo runs the library's real JavaScript on an in-memory native module.
const fileSystem = createDeviceFileSystem()

/** The characters that java.net.URI accepts in a path. */
const VALID_FILE_URI = /^file:\/\/\/[\w%().\-/]+$/

afterEach(() => {
    for (const item of Paths.document.list()) {
        item.delete()
    }
})

describe.each([
    '50% done',
    'a%20b',
    'Pier #4',
    'why?',
    'विहीर',
    'بئر',
    '[a|b]^{c}`',
    "O'Neil & Co+1",
    '📷',
])('the name %s', (name) => {
    const path = `Photos/${name}/${name}.jpg`

    it('is listed unchanged after a move', async () => {
        await fileSystem.writeFile('source.jpg', 'content')

        await fileSystem.moveFile('source.jpg', path)

        expect(fileSystem.listDirectoryNames('Photos')).toEqual([name])
        expect(fileSystem.listFileNames(`Photos/${name}`)).toEqual([
            `${name}.jpg`,
        ])
    })

    it('reaches the native module as a fully encoded URI', () => {
        const { uri } = new File(fileSystem.getUri(path))

        expect(uri).toMatch(VALID_FILE_URI)
        expect(decodeURIComponent(uri)).toBe(`file:///mock/document/${path}`)
    })
})

it('lists a decomposed name in NFC', async () => {
    await fileSystem.writeFile('Photos/Cafe\u0301.jpg', '')

    expect(fileSystem.listFileNames('Photos')).toEqual(['Caf\u00e9.jpg'])
})

it('lists files and directories separately', async () => {
    await fileSystem.writeFile('Photos/a.jpg', '')
    await fileSystem.writeFile('Photos/Bridge/b.jpg', '')

    expect(fileSystem.listFileNames('Photos')).toEqual(['a.jpg'])
    expect(fileSystem.listDirectoryNames('Photos')).toEqual(['Bridge'])
})

it('rejects a path that leaves the document directory', async () => {
    await expect(
        fileSystem.writeFile('Photos/../../a.jpg', ''),
    ).rejects.toThrow('must not contain a ".." segment')
})

it.each(['moveFile', 'copyFile'] as const)(
    '%s never overwrites',
    async (operation) => {
        await fileSystem.writeFile('new.jpg', 'new')
        await fileSystem.writeFile('old.jpg', 'old')

        await expect(
            fileSystem[operation]('new.jpg', 'old.jpg'),
        ).rejects.toThrow('already exists')
        expect(await fileSystem.readText('old.jpg')).toBe('old')
    },
)

it.each([
    ['moveExternalFile', false],
    ['copyExternalFile', true],
] as const)(
    '%s transfers a file into a missing directory',
    async (operation, isSourceKept) => {
        const source = new File(Paths.cache, 'capture.jpg')
        await source.write('capture')

        await fileSystem[operation](source.uri, '.internal/originals/1.jpg')

        expect(await fileSystem.readText('.internal/originals/1.jpg')).toBe(
            'capture',
        )
        expect(source.exists).toBe(isSourceKept)
    },
)

it('replaces the content of a file with the streamed chunks', async () => {
    await fileSystem.writeFile('Exports/a.zip', 'earlier content')

    const writer = fileSystem.openWriter('Exports/a.zip')
    await writer.writeBytes(Uint8Array.of(1, 2))
    await writer.writeBytes(Uint8Array.of(3))
    await writer.closeFile()

    expect([...(await fileSystem.readBytes('Exports/a.zip'))]).toEqual([
        1, 2, 3,
    ])
})

it('opens a writer for a missing file', async () => {
    await fileSystem.openWriter('Exports/a.zip').closeFile()

    expect(fileSystem.hasFile('Exports/a.zip')).toBe(true)
})

it.each([
    ['hasFile', false],
    ['getFileSize', 0],
    ['listFileNames', []],
    ['deleteFile', undefined],
    ['deleteDirectory', undefined],
] as const)('%s returns %j for a missing path', (operation, expected) => {
    expect(fileSystem[operation]('missing')).toEqual(expected)
})
