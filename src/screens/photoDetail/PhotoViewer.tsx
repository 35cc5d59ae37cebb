import { StatusBar } from 'expo-status-bar'
import { useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import {
    fitContainer,
    ResumableZoom,
    type ResumableZoomRefType,
    type SwipeDirection,
} from 'react-native-zoom-toolkit'
import { HeaderAction } from '../../components/HeaderAction'
import { ModalPortal } from '../../components/ModalPortal'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { useBackHandler } from '../../components/useBackHandler'
import { DarkThemeProvider } from '../../context/AppThemeProvider'
import { useLeftToRightIsolation } from '../../context/useLeftToRightIsolation'
import type { Photo } from '../../domain/photo'
import { PhotoImage, type PhotoVariant } from './PhotoImage'
import type { PhotoPager } from './usePhotoPager'

const MAX_SCALE = 8
const ZOOM_STEP = 2
const HEADER_HEIGHT = 56

interface PhotoViewerProps {
    readonly photo: Photo
    readonly variant: PhotoVariant
    readonly pager: PhotoPager
    readonly canShare: boolean
    readonly onShare: () => void
    readonly onClose: () => void
}

/** A full-screen view with pinch, double-tap and button zoom. */
export function PhotoViewer({
    photo,
    variant,
    pager,
    canShare,
    onShare,
    onClose,
}: PhotoViewerProps): ReactNode {
    const { t } = useTranslation()
    const isolateText = useLeftToRightIsolation()
    const { width, height } = useWindowDimensions()
    const insets = useSafeAreaInsets()
    const zoomRef = useRef<ResumableZoomRefType>(null)
    const imageSize = fitContainer(photo.width / photo.height, {
        width,
        height: height - insets.top - insets.bottom - HEADER_HEIGHT,
    })
    useBackHandler(true, onClose)

    function multiplyZoom(factor: number): void {
        zoomRef.current?.zoom(zoomRef.current.getState().scale * factor)
    }

    function handleSwipe(direction: SwipeDirection): void {
        const target = {
            left: pager.right,
            right: pager.left,
            up: undefined,
            down: undefined,
        }[direction]
        if (
            target &&
            variant === 'stamped' &&
            zoomRef.current?.getState().scale === 1
        ) {
            pager.showPhoto(target.id)
        }
    }

    const header = (
        <ScreenHeader
            isCompact
            title={
                variant === 'original'
                    ? t('photoDetail.original')
                    : isolateText(photo.fileName)
            }
            leading={
                <HeaderAction
                    icon="close"
                    label={t('common.close')}
                    onPress={onClose}
                />
            }
        >
            <HeaderAction
                icon="magnify-minus-outline"
                label={t('photoDetail.zoomOut')}
                onPress={() => {
                    multiplyZoom(1 / ZOOM_STEP)
                }}
            />
            <HeaderAction
                icon="magnify-plus-outline"
                label={t('photoDetail.zoomIn')}
                onPress={() => {
                    multiplyZoom(ZOOM_STEP)
                }}
            />
            <HeaderAction
                icon="share-variant-outline"
                label={t('common.share')}
                disabled={!canShare}
                onPress={onShare}
            />
        </ScreenHeader>
    )

    return (
        <ModalPortal>
            <DarkThemeProvider>
                <StatusBar style="light" />
                <View
                    role="dialog"
                    aria-modal
                    style={StyleSheet.absoluteFill}
                    onAccessibilityEscape={onClose}
                >
                    <Screen header={header}>
                        <ResumableZoom
                            key={photo.id}
                            ref={zoomRef}
                            extendGestures
                            maxScale={MAX_SCALE}
                            style={styles.viewport}
                            onSwipe={(direction) => {
                                'worklet'
                                // The library calls this on the UI thread.
                                scheduleOnRN(handleSwipe, direction)
                            }}
                        >
                            <View style={imageSize}>
                                {variant === 'stamped' && (
                                    <PhotoImage
                                        photo={photo}
                                        variant="thumbnail"
                                    />
                                )}
                                <PhotoImage
                                    photo={photo}
                                    variant={variant}
                                    isZoomable
                                />
                            </View>
                        </ResumableZoom>
                    </Screen>
                </View>
            </DarkThemeProvider>
        </ModalPortal>
    )
}

const styles = StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
})
