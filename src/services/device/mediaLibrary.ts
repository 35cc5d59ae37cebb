import { Asset } from 'expo-media-library'
import type { MediaLibrary } from '../mediaLibrary'
import { getDocumentUri } from './documentUri'

export function createDeviceMediaLibrary(): MediaLibrary {
    return {
        saveImage: async (path) => {
            await Asset.create(getDocumentUri(path))
        },
    }
}
