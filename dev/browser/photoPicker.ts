import type { PhotoPicker, PickedPhoto } from '../../src/services/photoPicker'
import { loadImage } from './canvas'

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
    return new Promise((resolve) => {
        const input = document.createElement('input')
        const resolveSelection = (): void => {
            resolve([...(input.files ?? [])])
            input.remove()
        }
        Object.assign(input, { type: 'file', hidden: true, accept, multiple })
        input.addEventListener('change', resolveSelection)
        input.addEventListener('cancel', resolveSelection)
        document.body.append(input)
        input.click()
    })
}

async function describePhoto(file: File): Promise<PickedPhoto> {
    const uri = URL.createObjectURL(file)
    // The system pickers also return files that cannot be decoded, with a size of 0.
    const { width, height } = await loadImage(uri).catch(() => ({
        width: 0,
        height: 0,
    }))
    return { uri, name: file.name, byteCount: file.size, width, height }
}

export function createBrowserPhotoPicker(): PhotoPicker {
    return {
        pickPhotos: async (maxCount) => {
            const files = await chooseFiles('image/*', maxCount > 1)
            return Promise.all(files.map(describePhoto))
        },
        getPendingPhotos: () => Promise.resolve([]),
        pickFile: async () => {
            const [file] = await chooseFiles('', false)
            return file
                ? { uri: URL.createObjectURL(file), name: file.name }
                : null
        },
    }
}
