import { createFakeCompassSource } from '../../dev/fakes/fakeCompassSource'
import { createFakeLocationSource } from '../../dev/fakes/fakeLocationSource'
import { createFakeNetworkMonitor } from '../../dev/fakes/fakeNetworkMonitor'
import { createFakePermissionManager } from '../../dev/fakes/fakePermissionManager'
import {
    createFakeAddressLookup,
    createFakeMapImageSource,
    createFakeWeatherSource,
} from '../../dev/fakes/fakeProviders'
import { createFakeReminderScheduler } from '../../dev/fakes/fakeReminderScheduler'
import type { ViewCapturer } from '../../src/services/viewCapturer'
import { createFakeBilling } from './fakeBilling'
import { createFakeCamera } from './fakeCamera'
import { createFakeFileSystem } from './fakeFileSystem'
import { createFakeImageResizer } from './fakeImageResizer'
import { createFakeKeyValueStorage } from './fakeKeyValueStorage'
import {
    createFakeDirectoryPicker,
    createFakeFileSharer,
    createFakeLayoutDirectionManager,
    createFakeLogger,
    createFakeMediaLibrary,
    createFakePdfPrinter,
    createFakePhotoPicker,
    createFakeSoundPlayer,
} from './fakeSystemServices'

export type FakeServices = ReturnType<typeof createFakeServices>

/** The providers of a production build without a Mapbox token. */
export const NO_PROVIDERS = {
    addressLookup: null,
    billing: null,
    mapImageSource: null,
    weatherSource: null,
}

/** An online phone at 51.5007, -0.1246 with every permission granted. Reuse the result to simulate a restart. */
export function createFakeServices() {
    const fileSystem = createFakeFileSystem()
    const networkMonitor = createFakeNetworkMonitor()
    const camera = createFakeCamera(fileSystem)
    const viewCapturer: ViewCapturer = {
        captureView: () =>
            Promise.reject(
                new Error('captureView requires a tree rendered by renderApp'),
            ),
    }

    return {
        camera,
        fileSystem,
        networkMonitor,
        viewCapturer,
        CameraPreview: camera.CameraPreview,
        DateTimePicker: () => null,
        addressLookup: createFakeAddressLookup(networkMonitor),
        billing: createFakeBilling(),
        compassSource: createFakeCompassSource(),
        directoryPicker: createFakeDirectoryPicker(),
        fileSharer: createFakeFileSharer(fileSystem),
        imageResizer: createFakeImageResizer(fileSystem),
        keyValueStorage: createFakeKeyValueStorage(),
        layoutDirectionManager: createFakeLayoutDirectionManager(),
        locationSource: createFakeLocationSource(),
        logger: createFakeLogger(),
        mapImageSource: createFakeMapImageSource(networkMonitor, (mapStyle) =>
            Promise.resolve(new TextEncoder().encode(`${mapStyle} map`)),
        ),
        mediaLibrary: createFakeMediaLibrary(),
        pdfPrinter: createFakePdfPrinter(fileSystem),
        permissionManager: createFakePermissionManager('granted'),
        photoPicker: createFakePhotoPicker(),
        reminderScheduler: createFakeReminderScheduler(),
        soundPlayer: createFakeSoundPlayer(),
        weatherSource: createFakeWeatherSource(networkMonitor),
    }
}
