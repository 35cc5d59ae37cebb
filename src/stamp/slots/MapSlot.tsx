import type { ReactNode } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { getMapAttribution } from '../../domain/mapImage'
import { clampNumber } from '../../domain/number'
import type { FontFamily } from '../../theme/fonts'
import { Row } from '../primitives/flexContainers'
import { StoredImage } from '../primitives/StoredImage'
import { useStamp } from '../StampContext'

// Sizes are in stamp units.
const DEFAULT_MAP_SIZE = 23
const COMPACT_MAP_SIZE = 15
const MIN_ATTRIBUTION_SIZE = 1.2
const MAX_ATTRIBUTION_SIZE = 1.6

/** The map width, in ems, at which the attribution fits on one line. */
const ATTRIBUTION_WIDTH_EM = 15

/** Fractions of the map image. */
const LOGO_CORNER = { width: 0.38, height: 0.12 }

const ATTRIBUTION_FONT_FAMILY: FontFamily = 'Inter_500Medium'
const LIGHT_CAPTION_COLORS = { background: '#FFFFFF', text: '#333333' }
const DARK_CAPTION_COLORS = { background: '#11161A', text: '#E0E0E0' }

interface AttributionProps {
    readonly color: string
    /** In stamp units. */
    readonly size: number
}

function Attribution({ color, size }: AttributionProps): ReactNode {
    const { palette, unit } = useStamp()
    const fontSize = size * unit

    return (
        <Text
            testID="map-attribution"
            allowFontScaling={false}
            style={[
                styles.attribution,
                { color, fontSize, lineHeight: 1.5 * fontSize },
            ]}
        >
            {getMapAttribution(palette.mapStyle)}
        </Text>
    )
}

interface MapImageProps {
    readonly path: string
    /** In points, like `borderRadius`. */
    readonly size: number
    readonly borderRadius: number
}

/** Clips with a parent view, because a radius on the image is a mask that an iOS capture can drop. */
function MapImage({ path, size, borderRadius }: MapImageProps): ReactNode {
    const { onImageLoad, onImageError } = useStamp()

    return (
        <View testID="stamp-map" style={[styles.clip, { borderRadius }]}>
            <StoredImage
                path={path}
                width={size}
                height={size}
                onLoad={onImageLoad}
                onError={onImageError}
            />
        </View>
    )
}

interface MapSlotProps {
    /** In stamp units. */
    readonly size?: number
}

/** The whole map image, which carries the Mapbox logo in its bottom left corner, above the attribution. */
export function MapSlot({ size = DEFAULT_MAP_SIZE }: MapSlotProps): ReactNode {
    const { content, fit, palette, surfaceType, unit } = useStamp()

    if (content.mapImagePath === null) {
        return null
    }
    const fittedSize = fit.isMapCompact ? COMPACT_MAP_SIZE : size
    const width = fittedSize * unit
    const padding = 0.3 * unit
    const isRounded = surfaceType === 'rounded' || surfaceType === 'scrim'
    const isDark =
        palette.mapStyle === 'dark' || palette.mapStyle === 'satellite'
    const colors = isDark ? DARK_CAPTION_COLORS : LIGHT_CAPTION_COLORS

    return (
        <View
            style={{
                width,
                padding,
                borderRadius: isRounded ? unit + padding : 0,
                backgroundColor: colors.background,
            }}
        >
            <MapImage
                path={content.mapImagePath}
                size={width - 2 * padding}
                borderRadius={isRounded ? unit : 0}
            />
            <Attribution
                color={colors.text}
                size={clampNumber(
                    fittedSize / ATTRIBUTION_WIDTH_EM,
                    MIN_ATTRIBUTION_SIZE,
                    MAX_ATTRIBUTION_SIZE,
                )}
            />
        </View>
    )
}

/** The circle crops the Mapbox logo, so a layout with this slot must also render `RoundMapAttribution`. */
export function RoundMapSlot({ size }: Required<MapSlotProps>): ReactNode {
    const { content, palette, unit } = useStamp()
    const radius = (size * unit) / 2
    const padding = 0.45 * unit

    if (content.mapImagePath === null) {
        return null
    }
    return (
        <View
            style={{
                padding,
                borderRadius: radius + padding,
                backgroundColor: palette.accent,
            }}
        >
            <MapImage
                path={content.mapImagePath}
                size={2 * radius}
                borderRadius={radius}
            />
        </View>
    )
}

interface MapLogoProps {
    readonly path: string
    /** In points. */
    readonly height: number
}

/** Repeats the bottom left corner of the map image, which holds the provider's logo. */
function MapLogo({ path, height }: MapLogoProps): ReactNode {
    const mapSize = height / LOGO_CORNER.height
    const width = mapSize * LOGO_CORNER.width

    return (
        <View
            testID="mapbox-logo"
            style={[
                styles.clip,
                { width, height, borderRadius: height / 4, direction: 'ltr' },
            ]}
        >
            <View style={{ marginTop: height - mapSize }}>
                <StoredImage path={path} width={mapSize} height={mapSize} />
            </View>
        </View>
    )
}

export function RoundMapAttribution(): ReactNode {
    const { content, palette, unit } = useStamp()

    if (content.mapImagePath === null) {
        return null
    }
    return (
        <Row gap={1}>
            <MapLogo path={content.mapImagePath} height={3.2 * unit} />
            <Attribution color={palette.muted} size={MAX_ATTRIBUTION_SIZE} />
        </Row>
    )
}

const styles = StyleSheet.create({
    clip: { overflow: 'hidden' },
    attribution: {
        fontFamily: ATTRIBUTION_FONT_FAMILY,
        textAlign: 'center',
        writingDirection: 'ltr',
    },
})
