import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { HeaderAction } from '../../../components/HeaderAction'
import { useDisclosure } from '../../../components/useDisclosure'
import { CameraChip } from '../CameraChip'

const ZOOM_STEP = 0.1

interface ZoomControlProps {
    /** In [0, 1]. Shown as a percentage, because the magnification differs by platform. */
    readonly zoom: number
    readonly onZoomDelta: (delta: number) => void
}

/** Expands to the buttons that are the alternative to pinching the preview. */
export function ZoomControl({
    zoom,
    onZoomDelta,
}: ZoomControlProps): ReactNode {
    const { t } = useTranslation()
    const stepper = useDisclosure()
    const percent = Math.round(zoom * 100)
    const isIdle = percent === 0 && !stepper.isOpen

    return (
        <>
            {stepper.isOpen && (
                <HeaderAction
                    icon="minus"
                    label={t('camera.zoomOut')}
                    disabled={percent === 0}
                    onPress={() => {
                        onZoomDelta(-ZOOM_STEP)
                    }}
                />
            )}
            <CameraChip
                icon="magnify-plus-outline"
                tone={percent > 0 ? 'active' : 'neutral'}
                label={
                    isIdle
                        ? t('camera.zoom')
                        : t('camera.zoomLevel', { percent })
                }
                isCompact={isIdle}
                isExpanded={stepper.isOpen}
                onPress={stepper.isOpen ? stepper.onClose : stepper.onOpen}
            />
            {stepper.isOpen && (
                <HeaderAction
                    icon="plus"
                    label={t('camera.zoomIn')}
                    disabled={percent === 100}
                    onPress={() => {
                        onZoomDelta(ZOOM_STEP)
                    }}
                />
            )}
        </>
    )
}
