import type { TextDirection } from '../../src/domain/languages'
import type { BundledSoundId } from '../../src/domain/reminder'
import type { ExternalDirectory } from '../../src/services/directoryPicker'
import type { PrintRequest } from '../../src/services/pdfPrinter'
import type { PickedFile, PickedPhoto } from '../../src/services/photoPicker'
import type { FakeFileSystem } from './fakeFileSystem'

const SINGLE_PAGE_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF`

export function createFakePdfPrinter(fileSystem: FakeFileSystem) {
    const requests: PrintRequest[] = []
    return {
        requests,
        printToFile: (request: PrintRequest) => {
            requests.push(request)
            return Promise.resolve(
                fileSystem.addExternalFile(Buffer.from(SINGLE_PAGE_PDF)),
            )
        },
    }
}

export function createFakeFileSharer(fileSystem: FakeFileSystem) {
    const sharedFiles: { path: string; mimeType: string; bytes: Uint8Array }[] =
        []
    return {
        sharedFiles,
        shareFile: async (path: string, mimeType: string) => {
            sharedFiles.push({
                path,
                mimeType,
                bytes: await fileSystem.readBytes(path),
            })
        },
    }
}

export function createFakeMediaLibrary() {
    const savedPaths: string[] = []
    return {
        savedPaths,
        saveImage: (path: string) => {
            savedPaths.push(path)
            return Promise.resolve()
        },
    }
}

export function createFakeSoundPlayer() {
    const playedSoundIds: BundledSoundId[] = []
    return {
        playedSoundIds,
        playSound: (soundId: BundledSoundId) => {
            playedSoundIds.push(soundId)
        },
        stopSound: () => undefined,
    }
}

/** Set the fields of `selection` to what the simulated user picks. By default the user cancels. */
export function createFakePhotoPicker() {
    const selection: {
        photos: PickedPhoto[]
        pendingPhotos: PickedPhoto[]
        file: PickedFile | null
    } = {
        photos: [],
        pendingPhotos: [],
        file: null,
    }
    return {
        selection,
        pickPhotos: () => Promise.resolve(selection.photos),
        getPendingPhotos: () =>
            Promise.resolve(selection.pendingPhotos.splice(0)),
        pickFile: () => Promise.resolve(selection.file),
    }
}

export function createFakeDirectoryPicker() {
    const selection: { directory: ExternalDirectory | null } = {
        directory: null,
    }
    return {
        selection,
        pickDirectory: () => Promise.resolve(selection.directory),
    }
}

export function createFakeLayoutDirectionManager() {
    const state: {
        direction: TextDirection
        requestedDirection: TextDirection
        reloadCount: number
    } = {
        direction: 'ltr',
        requestedDirection: 'ltr',
        reloadCount: 0,
    }
    return {
        state,
        getDirection: () => state.direction,
        setDirection: (direction: TextDirection) => {
            state.requestedDirection = direction
        },
        reloadApp: () => {
            state.direction = state.requestedDirection
            state.reloadCount += 1
            return Promise.resolve()
        },
    }
}

export function createFakeLogger() {
    const errors: unknown[] = []
    return {
        errors,
        logError: (error: unknown) => {
            errors.push(error)
        },
    }
}
