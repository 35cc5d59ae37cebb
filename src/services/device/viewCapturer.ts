import { Platform } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import type { ViewCapturer } from '../viewCapturer'

export function createDeviceViewCapturer(): ViewCapturer {
    return {
        captureView: async (view) => {
            const output = await captureRef(view, {
                format: 'jpg',
                quality: 0.92,
                result: 'tmpfile',
                // The default method on iOS can return a blank image for a large view.
                useRenderInContext: true,
            })
            // iOS returns a path, Android a URI.
            return Platform.OS === 'ios' ? `file://${output}` : output
        },
    }
}
