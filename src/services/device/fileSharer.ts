import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { FileSharer } from '../fileSharer'
import { getDocumentUri } from './documentUri'
import { hasErrorCode } from './errorCode'

async function shareFile(path: string, mimeType: string): Promise<void> {
    try {
        // iOS would append the type's preferred extension, as in "Bridge_1.jpg.jpeg".
        await shareAsync(
            getDocumentUri(path),
            Platform.OS === 'android' ? { mimeType } : {},
        )
    } catch (error) {
        // Android rejects the second call of a double tap, while the first call's sheet is open.
        if (!hasErrorCode(error, ['ERR_SHARING_IN_PROGRESS'])) {
            throw error
        }
    }
}

export function createDeviceFileSharer(): FileSharer {
    return { shareFile }
}
