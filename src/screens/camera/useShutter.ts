import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { useState, type RefObject } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { useSettings } from '../../context/useSettings'
import type { CameraHandle } from '../../services/cameraPreview'
import {
    capturePhoto,
    type Capture,
} from '../../workflows/capture/capturePhoto'
import { requestDynamicNote } from '../../workflows/notes/pendingNotes'
import { InsufficientStorageError } from '../../workflows/storage/freeSpace'

export type CaptureFailure = 'captureFailed' | 'captureRefused' | 'renderFailed'

interface Shutter {
    readonly pressCount: number
    /** True from a press until its original is stored. Further presses are accepted meanwhile. */
    readonly isSaving: boolean
    /** Why a photo was not stored or not stamped. The next press clears it. */
    readonly failure: CaptureFailure | null
    readonly dismissFailure: () => void
    readonly takePhoto: () => void
}

export function useShutter(cameraRef: RefObject<CameraHandle | null>): Shutter {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const { silentShutterOn } = useSettings()
    const [pressCount, setPressCount] = useState(0)
    const [settledCount, setSettledCount] = useState(0)
    const [failure, setFailure] = useState<CaptureFailure | null>(null)

    function dismissFailure(): void {
        setFailure(null)
    }

    function handleStoredCapture(capture: Capture): void {
        setSettledCount((count) => count + 1)
        AccessibilityInfo.announceForAccessibility(t('camera.photoSaved'))
        requestDynamicNote(dependencies, capture).catch(reportError)
        void capture.waitForRender().then((isRendered) => {
            if (!isRendered) {
                setFailure('renderFailed')
            }
        })
    }

    function handleFailure(error: unknown): void {
        setSettledCount((count) => count + 1)
        if (error instanceof InsufficientStorageError) {
            setFailure('captureRefused')
        } else {
            dependencies.logger.logError(error)
            setFailure('captureFailed')
        }
    }

    function takePhoto(): void {
        const camera = cameraRef.current
        if (!camera) {
            return
        }
        capturePhoto(dependencies, () =>
            camera.takePicture({ isSilent: silentShutterOn }),
        ).then(handleStoredCapture, handleFailure)
        setPressCount((count) => count + 1)
        dismissFailure()
        impactAsync(ImpactFeedbackStyle.Medium).catch(
            dependencies.logger.logError,
        )
    }

    return {
        pressCount,
        isSaving: settledCount < pressCount,
        failure,
        dismissFailure,
        takePhoto,
    }
}
