import { Directory, File, Paths } from 'expo-file-system'
import {
    getPendingResultAsync,
    launchImageLibraryAsync,
    type ImagePickerResult,
} from 'expo-image-picker'
import { Platform } from 'react-native'
import type { PhotoPicker, PickedFile, PickedPhoto } from '../photoPicker'

const SYSTEM_SELECTION_LIMIT = 0

function convertResult({ assets }: ImagePickerResult): PickedPhoto[] {
    return (assets ?? []).map(({ uri, fileName, fileSize, width, height }) => ({
        uri,
        name: fileName ?? Paths.basename(uri),
        // Android reports -1 for an image whose bounds it cannot decode.
        width: Math.max(width, 0),
        height: Math.max(height, 0),
        byteCount: fileSize ?? 0,
    }))
}

async function pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
    const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        // Android's picker throws on a limit above its own, and its fallback truncates silently.
        selectionLimit:
            Platform.OS === 'android' ? SYSTEM_SELECTION_LIMIT : maxCount,
        // Copies the file with its EXIF. Any lower value re-encodes it.
        quality: 1,
    })
    return convertResult(result)
}

async function getPendingPhotos(): Promise<PickedPhoto[]> {
    const result = await getPendingResultAsync()
    if (result && 'code' in result) {
        throw new Error(
            `The pending selection failed with ${result.code}: ${result.message}`,
        )
    }
    return result ? convertResult(result) : []
}

async function pickFile(): Promise<PickedFile | null> {
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' })
    if (!file) {
        return null
    }
    // An Android content URI does not contain the file's name, but a copy into a directory gets it.
    const directory = new Directory(Paths.cache, 'picked-file')
    if (directory.exists) {
        directory.delete()
    }
    directory.create()
    await file.copy(directory)
    const { uri, name } = directory.list()[0] ?? file
    return { uri, name }
}

export function createDevicePhotoPicker(): PhotoPicker {
    return { pickPhotos, getPendingPhotos, pickFile }
}
