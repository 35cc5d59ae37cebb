import { Asset } from 'expo-media-library'
import { createDeviceMediaLibrary } from './mediaLibrary'

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() } }))

it('creates an asset from a URI in which Android can find the extension', async () => {
    const createAsset = jest.spyOn(Asset, 'create')

    await createDeviceMediaLibrary().saveImage("Photos/O'Neil #1.jpg")

    expect(createAsset).toHaveBeenCalledWith(
        'file:///mock/document/Photos/O%27Neil%20%231.jpg',
    )
})
