import { File, Paths } from 'expo-file-system'
import {
    getPendingResultAsync,
    launchImageLibraryAsync,
} from 'expo-image-picker'
import { Platform } from 'react-native'
import { createDevicePhotoPicker } from './photoPicker'

jest.mock('expo-image-picker', () => ({
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(),
}))

const URI = 'file:///cache/ImagePicker/1.jpeg'
const ASSET = {
    uri: URI,
    fileName: 'IMG_1.HEIC',
    fileSize: 2048,
    width: 4032,
    height: 3024,
}
const PICKED_PHOTO = {
    uri: URI,
    name: 'IMG_1.HEIC',
    byteCount: 2048,
    width: 4032,
    height: 3024,
}

const launchPicker = jest.mocked(launchImageLibraryAsync)
const photoPicker = createDevicePhotoPicker()

beforeEach(() => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null })
})

describe('pickPhotos', () => {
    it('resolves with the selected photos', async () => {
        launchPicker.mockResolvedValue({ canceled: false, assets: [ASSET] })

        expect(await photoPicker.pickPhotos(200)).toEqual([PICKED_PHOTO])
    })

    it('substitutes defaults for the values that the platform does not report', async () => {
        launchPicker.mockResolvedValue({
            canceled: false,
            assets: [{ uri: URI, width: -1, height: -1 }],
        })

        expect(await photoPicker.pickPhotos(200)).toEqual([
            { uri: URI, name: '1.jpeg', byteCount: 0, width: 0, height: 0 },
        ])
    })

    it('resolves with an empty array on cancel', async () => {
        expect(await photoPicker.pickPhotos(200)).toEqual([])
    })

    it('leaves the selection limit to the system on Android', async () => {
        await photoPicker.pickPhotos(200)

        expect(launchPicker.mock.lastCall?.[0]?.selectionLimit).toBe(
            Platform.select({ android: 0, ios: 200 }),
        )
    })

    it('disables multiple selection for a maxCount of 1', async () => {
        await photoPicker.pickPhotos(1)

        expect(launchPicker.mock.lastCall?.[0]?.allowsMultipleSelection).toBe(
            false,
        )
    })
})

describe('getPendingPhotos', () => {
    it.each([
        [null, []],
        [{ canceled: false as const, assets: [ASSET] }, [PICKED_PHOTO]],
    ])('converts pending result %#', async (result, expected) => {
        jest.mocked(getPendingResultAsync).mockResolvedValue(result)

        expect(await photoPicker.getPendingPhotos()).toEqual(expected)
    })

    it('rejects when the pending selection failed', async () => {
        jest.mocked(getPendingResultAsync).mockResolvedValue({
            code: 'ERR_READ',
            message: 'unreadable',
        })

        await expect(photoPicker.getPendingPhotos()).rejects.toThrow('ERR_READ')
    })
})

describe('pickFile', () => {
    async function selectFile(name: string) {
        const file = new File(Paths.document, name)
        await file.write(`content of ${name}`)
        jest.spyOn(File, 'pickFileAsync').mockImplementation(
            jest.fn().mockResolvedValue({ canceled: false, result: file }),
        )
        return photoPicker.pickFile()
    }

    it('resolves with a copy of the latest selection', async () => {
        await selectFile('a.jpg')

        const pickedFile = await selectFile('Pier #4.jpg')

        expect(pickedFile?.name).toBe('Pier #4.jpg')
        expect(await new File(pickedFile?.uri ?? '').text()).toBe(
            'content of Pier #4.jpg',
        )
    })

    it('resolves with null on cancel', async () => {
        jest.spyOn(File, 'pickFileAsync').mockImplementation(
            jest.fn().mockResolvedValue({ canceled: true, result: null }),
        )

        expect(await photoPicker.pickFile()).toBeNull()
    })
})
