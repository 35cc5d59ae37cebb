import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import {
    GestureDetector,
    useCompetingGestures,
    usePanGesture,
    usePinchGesture,
} from 'react-native-gesture-handler'
import { Icon } from 'react-native-paper'
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { clampNumber } from '../../domain/number'
import { hasStampedFile, type Photo } from '../../domain/photo'
import { CARD_RADIUS, SCREEN_MARGIN, useAppTheme } from '../../theme/theme'
import { PagerButtons } from './PagerButtons'
import { PhotoImage } from './PhotoImage'
import type { PhotoPager } from './usePhotoPager'

const MIN_FRAME_HEIGHT = 160
/** Of the window height. It keeps the first notice visible on a small phone. */
const MAX_FRAME_HEIGHT_FRACTION = 0.58
/** A release pages if the drag, extrapolated by `VELOCITY_PROJECTION_S`, exceeds this fraction of the page. */
const PAGE_THRESHOLD = 0.3
const VELOCITY_PROJECTION_S = 0.15
const TIMING = { duration: 160 }

interface PhotoCarouselProps {
    readonly photo: Photo
    readonly pager: PhotoPager
    readonly hasFile: boolean
    /** Called for a tap and at the start of a pinch. */
    readonly onZoom: () => void
}

function SwipeablePage({
    photo,
    pager: { left, right, showPhoto },
    hasFile,
    onZoom,
}: PhotoCarouselProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const pageWidth = useWindowDimensions().width - SCREEN_MARGIN
    const offsetX = useSharedValue(0)
    const leftId = left?.id
    const rightId = right?.id

    const pan = usePanGesture({
        activeOffsetX: [-12, 12],
        failOffsetY: [-12, 12],
        maxPointers: 1,
        onUpdate: ({ translationX }) => {
            'worklet'
            const targetId = translationX > 0 ? leftId : rightId
            offsetX.set(
                targetId === undefined ? translationX / 4 : translationX,
            )
        },
        onDeactivate: ({ translationX, velocityX, canceled }) => {
            'worklet'
            const projectedX = translationX + velocityX * VELOCITY_PROJECTION_S
            const targetId = projectedX > 0 ? leftId : rightId
            if (
                canceled ||
                targetId === undefined ||
                Math.abs(projectedX) < pageWidth * PAGE_THRESHOLD
            ) {
                offsetX.set(withTiming(0, TIMING))
                return
            }
            offsetX.set(
                withTiming(
                    Math.sign(projectedX) * pageWidth,
                    TIMING,
                    (isFinished) => {
                        if (isFinished) {
                            scheduleOnRN(showPhoto, targetId)
                        }
                    },
                ),
            )
        },
    })
    const pinch = usePinchGesture({
        enabled: hasFile,
        runOnJS: true,
        onActivate: onZoom,
    })
    const gesture = useCompetingGestures(pan, pinch)
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: offsetX.get() }],
    }))

    function renderNeighbor(
        neighbor: Photo | undefined,
        translateX: number,
    ): ReactNode {
        return (
            <View
                style={[
                    StyleSheet.absoluteFill,
                    { transform: [{ translateX }] },
                ]}
            >
                {neighbor && (
                    <PhotoImage photo={neighbor} variant="thumbnail" />
                )}
            </View>
        )
    }

    return (
        <GestureDetector gesture={gesture}>
            <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
                {renderNeighbor(left, -pageWidth)}
                {renderNeighbor(right, pageWidth)}
                <Pressable
                    role="button"
                    aria-label={t('photoDetail.zoom')}
                    disabled={!hasFile}
                    style={styles.page}
                    onPress={onZoom}
                >
                    {!hasFile && (
                        <Icon
                            source="image-outline"
                            size={64}
                            color={colors.outline}
                        />
                    )}
                    <PhotoImage
                        photo={photo}
                        variant={
                            hasStampedFile(photo) ? 'thumbnail' : 'original'
                        }
                    />
                    {hasFile && <PhotoImage photo={photo} variant="stamped" />}
                </Pressable>
            </Animated.View>
        </GestureDetector>
    )
}

/** The stamped photo, between the thumbnails of its neighbors. */
export function PhotoCarousel(props: PhotoCarouselProps): ReactNode {
    const { colors } = useAppTheme()
    const { id, width, height } = props.photo
    const windowSize = useWindowDimensions()
    const fullWidthHeight =
        ((windowSize.width - 2 * SCREEN_MARGIN) * height) / width
    const frameHeight = clampNumber(
        fullWidthHeight,
        MIN_FRAME_HEIGHT,
        windowSize.height * MAX_FRAME_HEIGHT_FRACTION,
    )

    return (
        <View
            style={[
                styles.frame,
                {
                    height: frameHeight,
                    backgroundColor: colors.surfaceContainer,
                },
            ]}
        >
            {/* The key resets the drag offset in the same commit that replaces the photo. */}
            <SwipeablePage key={id} {...props} />
            <PagerButtons pager={props.pager} />
        </View>
    )
}

const styles = StyleSheet.create({
    frame: { width: '100%', borderRadius: CARD_RADIUS, overflow: 'hidden' },
    page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
})
