import type { PrintRequest } from '../../src/services/pdfPrinter'
import type { DevControls } from '../simulator/devControls'
import type { LaunchOptions } from '../simulator/launchOptions'

/** A window with this name shows the app alone. Any other shows it in a frame, beside the simulator panel. */
export const APP_WINDOW_NAME = 'trigpoint-app'

/** Dispatched on the parent window once `window.trigpoint` is defined. */
export const APP_STARTED_EVENT = 'trigpoint-started'

declare global {
    interface Window {
        /** Defined once the app has started. */
        trigpoint: DevControls
        /** Set by a test before the page loads. */
        trigpointLaunchOptions?: LaunchOptions
        /** Exposed by a test. Resolves with the PDF in base64. */
        trigpointPrintPdf?: (request: PrintRequest) => Promise<string>
    }
}
