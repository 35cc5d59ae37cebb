import type { ComponentType } from 'react'
import type { AddressLookup } from './addressLookup'
import type { Billing } from './billing'
import type { CameraPreviewProps } from './cameraPreview'
import type { CompassSource } from './compassSource'
import type { DateTimePickerProps } from './dateTimePicker'
import type { DirectoryPicker } from './directoryPicker'
import type { FileSharer } from './fileSharer'
import type { FileSystem } from './fileSystem'
import type { ImageResizer } from './imageResizer'
import type { KeyValueStorage } from './keyValueStorage'
import type { LayoutDirectionManager } from './layoutDirectionManager'
import type { LocationSource } from './locationSource'
import type { Logger } from './logger'
import type { MapImageSource } from './mapImageSource'
import type { MediaLibrary } from './mediaLibrary'
import type { NetworkMonitor } from './networkMonitor'
import type { PdfPrinter } from './pdfPrinter'
import type { PermissionManager } from './permissionManager'
import type { PhotoPicker } from './photoPicker'
import type { ReminderScheduler } from './reminderScheduler'
import type { SoundPlayer } from './soundPlayer'
import type { ViewCapturer } from './viewCapturer'
import type { WeatherSource } from './weatherSource'

/** Everything that an entry point passes to the app. A `null` provider removes its feature. */
export interface Services {
    readonly CameraPreview: ComponentType<CameraPreviewProps>
    readonly DateTimePicker: ComponentType<DateTimePickerProps>
    readonly compassSource: CompassSource
    readonly directoryPicker: DirectoryPicker
    readonly fileSharer: FileSharer
    readonly fileSystem: FileSystem
    readonly imageResizer: ImageResizer
    readonly keyValueStorage: KeyValueStorage
    readonly layoutDirectionManager: LayoutDirectionManager
    readonly locationSource: LocationSource
    readonly logger: Logger
    readonly mediaLibrary: MediaLibrary
    readonly networkMonitor: NetworkMonitor
    readonly pdfPrinter: PdfPrinter
    readonly permissionManager: PermissionManager
    readonly photoPicker: PhotoPicker
    readonly reminderScheduler: ReminderScheduler
    readonly soundPlayer: SoundPlayer
    readonly viewCapturer: ViewCapturer

    readonly addressLookup: AddressLookup | null
    readonly billing: Billing | null
    readonly mapImageSource: MapImageSource | null
    readonly weatherSource: WeatherSource | null
}
