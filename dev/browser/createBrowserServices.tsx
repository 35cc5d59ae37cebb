import { createDeviceServices } from '../../src/services/device/createDeviceServices'
import type { Services } from '../../src/services/services'
import { addLinkedSampleFiles } from '../samples/linkedSampleFiles'
import type { Simulator } from '../simulator/simulator'
import { BrowserCameraPreview } from './BrowserCameraPreview'
import { BrowserDateTimePicker } from './BrowserDateTimePicker'
import { createBrowserDirectoryPicker } from './directoryPicker'
import { createBrowserFileSharer } from './fileSharer'
import { createBrowserFileSystem } from './fileSystem'
import { createBrowserKeyValueStorage } from './keyValueStorage'
import {
    createBrowserLayoutDirectionManager,
    type BrowserLayoutDirectionManager,
} from './layoutDirection'
import { createBrowserPdfPrinter } from './pdfPrinter'
import { createBrowserPhotoPicker } from './photoPicker'
import { createBrowserViewCapturer } from './viewCapturer'

interface BrowserServices extends Services {
    readonly layoutDirectionManager: BrowserLayoutDirectionManager
}

/** Keeps the device adapters that run in a browser: image resizer, sound player, logger and Mapbox. */
export async function createBrowserServices(
    simulator: Simulator,
): Promise<BrowserServices> {
    const fileSystem = addLinkedSampleFiles(await createBrowserFileSystem())
    const fileSharer = createBrowserFileSharer(fileSystem)

    return {
        ...createDeviceServices(),
        CameraPreview: (props) => (
            <BrowserCameraPreview
                {...props}
                stateStore={simulator.camera.stateStore}
            />
        ),
        DateTimePicker: BrowserDateTimePicker,
        compassSource: simulator.compass,
        directoryPicker: createBrowserDirectoryPicker(fileSystem),
        fileSharer,
        fileSystem,
        keyValueStorage: createBrowserKeyValueStorage(),
        layoutDirectionManager: createBrowserLayoutDirectionManager(),
        locationSource: simulator.location,
        mediaLibrary: {
            saveImage: (path) => fileSharer.shareFile(path, 'image/jpeg'),
        },
        networkMonitor: simulator.network,
        pdfPrinter: createBrowserPdfPrinter(),
        permissionManager: simulator.permissions,
        photoPicker: createBrowserPhotoPicker(),
        reminderScheduler: simulator.reminders,
        viewCapturer: createBrowserViewCapturer(),
    }
}
