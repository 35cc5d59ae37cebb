import type { ReactNode, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { ActionButton } from '../../../components/ActionButton'
import { EmptyState } from '../../../components/EmptyState'
import { useDependencies } from '../../../context/DependenciesContext'
import { useSettings } from '../../../context/useSettings'
import type { CameraHandle } from '../../../services/cameraPreview'
import { LiveStamp } from '../stampEditor/LiveStamp'
import type { StampEditor } from '../stampEditor/useStampEditor'
import type { CameraOptions } from '../useCameraOptions'
import { GridLines } from './GridLines'

export type CameraStatus = 'starting' | 'ready' | 'failed'

interface ViewfinderProps {
    readonly cameraRef: Ref<CameraHandle>
    readonly status: CameraStatus
    readonly cameraOptions: CameraOptions
    readonly editor: StampEditor
    readonly onStatusChange: (status: CameraStatus) => void
}

export function Viewfinder({
    cameraRef,
    status,
    cameraOptions,
    editor,
    onStatusChange,
}: ViewfinderProps): ReactNode {
    const { t } = useTranslation()
    const { CameraPreview, logger } = useDependencies()
    const { flashMode, showGrid } = useSettings()

    if (status === 'failed') {
        return (
            <EmptyState
                icon="camera-off-outline"
                title={t('camera.errorTitle')}
                message={t('camera.errorMessage')}
            >
                <ActionButton
                    icon="refresh"
                    label={t('common.retry')}
                    onPress={() => {
                        onStatusChange('starting')
                    }}
                />
            </EmptyState>
        )
    }

    return (
        <>
            <CameraPreview
                ref={cameraRef}
                facing={cameraOptions.facing}
                flashMode={cameraOptions.isTorchOn ? 'off' : flashMode}
                isTorchOn={cameraOptions.isTorchOn}
                zoom={cameraOptions.zoom}
                onReady={() => {
                    onStatusChange('ready')
                }}
                onError={(error) => {
                    logger.logError(error)
                    onStatusChange('failed')
                }}
                onRotationChange={editor.setRotation}
            />
            {showGrid && <GridLines />}
            {status === 'starting' && (
                <View style={[StyleSheet.absoluteFill, styles.starting]}>
                    <ActivityIndicator
                        size="large"
                        accessibilityLabel={t('camera.starting')}
                    />
                </View>
            )}
            <LiveStamp editor={editor} onZoomDelta={cameraOptions.adjustZoom} />
        </>
    )
}

const styles = StyleSheet.create({
    starting: { justifyContent: 'center' },
})
