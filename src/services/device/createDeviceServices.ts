import AsyncStorage from '@react-native-async-storage/async-storage'
import Constants from 'expo-constants'
import type { MapImageSource } from '../mapImageSource'
import type { Services } from '../services'
import { createDeviceCompassSource } from './compassSource'
import { DeviceCameraPreview } from './DeviceCameraPreview'
import { DeviceDateTimePicker } from './DeviceDateTimePicker'
import { createDeviceDirectoryPicker } from './directoryPicker'
import { createDeviceFileSharer } from './fileSharer'
import { createDeviceFileSystem } from './fileSystem'
import { createDeviceImageResizer } from './imageResizer'
import { createDeviceLayoutDirectionManager } from './layoutDirectionManager'
import { createDeviceLocationSource } from './locationSource'
import { createDeviceLogger } from './logger'
import { createMapboxImageSource } from './mapboxImageSource'
import { createDeviceMediaLibrary } from './mediaLibrary'
import { createDeviceNetworkMonitor } from './networkMonitor'
import { createDevicePdfPrinter } from './pdfPrinter'
import { createDevicePermissionManager } from './permissionManager'
import { createDevicePhotoPicker } from './photoPicker'
import { createDeviceReminderScheduler } from './reminderScheduler'
import { createDeviceSoundPlayer } from './soundPlayer'
import { createDeviceViewCapturer } from './viewCapturer'

function createMapImageSource(): MapImageSource | null {
    const accessToken: unknown = Constants.expoConfig?.extra?.mapboxAccessToken
    return typeof accessToken === 'string' && accessToken !== ''
        ? createMapboxImageSource(accessToken)
        : null
}

/** The services of a production build. */
export function createDeviceServices(): Services {
    const logger = createDeviceLogger()

    return {
        CameraPreview: DeviceCameraPreview,
        DateTimePicker: DeviceDateTimePicker,
        compassSource: createDeviceCompassSource(logger),
        directoryPicker: createDeviceDirectoryPicker(),
        fileSharer: createDeviceFileSharer(),
        fileSystem: createDeviceFileSystem(),
        imageResizer: createDeviceImageResizer(),
        keyValueStorage: AsyncStorage,
        layoutDirectionManager: createDeviceLayoutDirectionManager(),
        locationSource: createDeviceLocationSource(logger),
        logger,
        mediaLibrary: createDeviceMediaLibrary(),
        networkMonitor: createDeviceNetworkMonitor(logger),
        pdfPrinter: createDevicePdfPrinter(),
        permissionManager: createDevicePermissionManager(),
        photoPicker: createDevicePhotoPicker(),
        reminderScheduler: createDeviceReminderScheduler(),
        soundPlayer: createDeviceSoundPlayer(),
        viewCapturer: createDeviceViewCapturer(),

        addressLookup: null,
        billing: null,
        mapImageSource: createMapImageSource(),
        weatherSource: null,
    }
}
