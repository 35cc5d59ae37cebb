import { useIsFocused } from 'expo-router'
import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLiveReadings } from '../../context/useLiveReadings'
import type { CameraHandle } from '../../services/cameraPreview'
import { CameraHeader } from './controls/CameraHeader'
import { ShutterRow } from './controls/ShutterRow'
import { ZoomControl } from './controls/ZoomControl'
import { CaptureFailureNotice } from './preview/CaptureFailureNotice'
import { ShutterFlash } from './preview/ShutterFlash'
import { usePreviewLayout } from './preview/usePreviewLayout'
import { Viewfinder, type CameraStatus } from './preview/Viewfinder'
import { StampEditorButtons } from './stampEditor/StampEditorButtons'
import { StampEditorHeader } from './stampEditor/StampEditorHeader'
import { useStampEditor } from './stampEditor/useStampEditor'
import { StatusRow } from './status/StatusRow'
import { useCameraOptions } from './useCameraOptions'
import { useShutter } from './useShutter'

/** The preview and its controls. Requires the camera permission. */
export function CaptureView(): ReactNode {
    const cameraRef = useRef<CameraHandle>(null)
    const [status, setStatus] = useState<CameraStatus>('starting')
    const cameraOptions = useCameraOptions()
    const { pressCount, isSaving, failure, dismissFailure, takePhoto } =
        useShutter(cameraRef)
    const { previewSize, containerProps } = usePreviewLayout()
    const editor = useStampEditor(previewSize)
    useLiveReadings(cameraOptions.facing)

    // Unmounting the preview cancels a capture in progress, so a blur waits for it.
    const isPreviewMounted = useIsFocused() || isSaving
    if (!isPreviewMounted && (status !== 'starting' || editor.isEditing)) {
        setStatus('starting')
        editor.setIsEditing(false)
        // A new camera view captures in portrait until it reports otherwise.
        editor.setRotation(0)
    }

    return (
        <>
            {editor.isEditing ? (
                <StampEditorHeader editor={editor} />
            ) : (
                <CameraHeader cameraOptions={cameraOptions} />
            )}
            <View {...containerProps}>
                <View testID="viewfinder" style={[styles.preview, previewSize]}>
                    {isPreviewMounted && (
                        <Viewfinder
                            cameraRef={cameraRef}
                            status={status}
                            cameraOptions={cameraOptions}
                            editor={editor}
                            onStatusChange={setStatus}
                        />
                    )}
                    {pressCount > 0 && <ShutterFlash key={pressCount} />}
                    {failure !== null && (
                        <CaptureFailureNotice
                            failure={failure}
                            onDismiss={dismissFailure}
                        />
                    )}
                </View>
            </View>
            {editor.isEditing ? (
                <StampEditorButtons editor={editor} />
            ) : (
                <StatusRow>
                    <ZoomControl
                        zoom={cameraOptions.zoom}
                        onZoomDelta={cameraOptions.adjustZoom}
                    />
                </StatusRow>
            )}
            <ShutterRow
                cameraOptions={cameraOptions}
                isCameraReady={status === 'ready'}
                isSaving={isSaving}
                onShutterPress={() => {
                    takePhoto()
                    editor.setIsEditing(false)
                }}
            />
        </>
    )
}

const styles = StyleSheet.create({
    preview: { overflow: 'hidden', backgroundColor: 'black' },
})
