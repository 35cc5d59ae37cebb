import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { buildNativeError } from '../../../test/nativeMocks/responses'
import { createDeviceFileSharer } from './fileSharer'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const { shareFile } = createDeviceFileSharer()

it('shares the encoded URI', async () => {
    await shareFile('Photos/Pier #4.jpg', 'image/jpeg')

    expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toBe(
        'file:///mock/document/Photos/Pier%20%234.jpg',
    )
})

it('declares the MIME type on Android only', async () => {
    await shareFile('a.jpg', 'image/jpeg')

    expect(jest.mocked(shareAsync).mock.lastCall?.[1]).toEqual(
        Platform.select({ android: { mimeType: 'image/jpeg' }, ios: {} }),
    )
})

it('ignores a call that overlaps an open share sheet', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(
        buildNativeError('ERR_SHARING_IN_PROGRESS'),
    )

    await expect(shareFile('a.pdf', 'application/pdf')).resolves.toBeUndefined()
})

it('rejects when sharing fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(
        buildNativeError('ERR_SHARING_FAILED'),
    )

    await expect(shareFile('a.pdf', 'application/pdf')).rejects.toThrow(
        'ERR_SHARING_FAILED',
    )
})
