import { useRef, type ComponentRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { getTextDirection } from '../domain/languages'
import { buildStampContent, type StampContent } from '../domain/stampContent'
import { clampTemplateLayout, getTemplate } from '../domain/templates'
import { WeatherStrip } from './containers/WeatherStrip'
import { LAYOUT_COMPONENTS } from './layouts/layoutComponents'
import {
    StampContext,
    type Stamp,
    type StampOverlayProps,
} from './StampContext'
import { useDisplayFonts } from './stampFonts'
import { useStampFit } from './useStampFit'

/** In percent of the photo's short side. */
const PHOTO_MARGIN = 2.8

/** Serializes what determines the stamp's size. Digits are masked, so that a clock tick does not restart fitting. */
function getContentKey(
    { snapshot, width }: StampOverlayProps,
    content: StampContent,
    hasDisplayFonts: boolean,
): string {
    return JSON.stringify([
        width,
        hasDisplayFonts,
        snapshot.templateId,
        snapshot.stampSettings,
        snapshot.stampedProjectName,
        snapshot.logoPath,
        JSON.stringify(content).replace(/\d/g, '0'),
    ])
}

/** Draws the stamp over a parent of `width` by `height`. Serves the live preview, the picker and the saved file. */
export function StampOverlay(props: StampOverlayProps): ReactNode {
    const { snapshot, t, width, height } = props
    const template = getTemplate(snapshot.templateId)
    const layout = clampTemplateLayout(template, snapshot.templateLayout)
    const content = buildStampContent(snapshot, t)
    const direction = getTextDirection(snapshot.stampSettings.language)
    const [hasDisplayFonts] = useDisplayFonts()
    const contentRef = useRef<ComponentRef<typeof View>>(null)
    const fit = useStampFit(contentRef, {
        requestedScale: layout.scale,
        maxHeight: height,
        contentKey: getContentKey(props, content, hasDisplayFonts),
    })

    const photoUnit = Math.min(width, height) / 100
    const stamp: Stamp = {
        ...props,
        content,
        layout,
        fit,
        direction,
        hasDisplayFonts,
        photoUnit,
        unit: photoUnit * fit.scale,
        margin: photoUnit * PHOTO_MARGIN,
        palette: template.palette,
        typeface: template.typeface,
        surfaceType: template.surfaceType,
        ornament: template.ornament,
        alignment: 'flex-start',
    }
    const Layout = LAYOUT_COMPONENTS[template.layoutId]

    // Android throws on a font size of 0, which an unmeasured parent would produce.
    if (photoUnit <= 0) {
        return null
    }
    return (
        <View
            testID="stamp-overlay"
            style={[styles.overlay, { width, height, direction }]}
        >
            <View
                ref={contentRef}
                style={[styles.content, { width, minHeight: height }]}
            >
                <StampContext value={stamp}>
                    <Layout />
                    <WeatherStrip />
                </StampContext>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    overlay: {
        position: 'absolute',
        top: 0,
        overflow: 'hidden',
        pointerEvents: 'none',
    },
    // Yoga measures an absolute view without a height limit, so an overflow shows in its height.
    content: { position: 'absolute' },
})
