import type { ComponentRef } from 'react'
import type { View } from 'react-native'

export interface ViewCapturer {
    /** Resolves with the URI of a temporary JPEG whose size is the layout size times the pixel ratio. */
    readonly captureView: (view: ComponentRef<typeof View>) => Promise<string>
}
