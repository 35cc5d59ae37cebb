import { PixelRatio } from 'react-native'
import type { ViewCapturer } from '../../src/services/viewCapturer'
import { rasterizeElement } from './rasterizeElement'

export function createBrowserViewCapturer(): ViewCapturer {
    return {
        captureView: async (view: unknown) => {
            if (!(view instanceof HTMLElement)) {
                throw new TypeError('view must be a mounted HTMLElement')
            }
            return URL.createObjectURL(
                await rasterizeElement(view, PixelRatio.get()),
            )
        },
    }
}
