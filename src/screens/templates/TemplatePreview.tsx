import { Image } from 'expo-image'
import { use, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDependencies } from '../../context/DependenciesContext'
import { usePhotoLibrary } from '../../context/usePhotos'
import type { PhotoLibrary } from '../../domain/photoLibrary'
import { resolveTemplateLayout, type Template } from '../../domain/templates'
import { useSettings } from '../../context/useSettings'
import { StampOverlay } from '../../stamp/StampOverlay'
import { LandscapeIllustration } from './LandscapeIllustration'
import { PreviewSnapshotContext } from './PreviewSnapshotProvider'

export const PREVIEW_RADIUS = 12

/** Bounds the search in a large library whose originals have been removed. */
const SEARCHED_DAY_COUNT = 7

function selectLatestOriginalPath({ days }: PhotoLibrary): string | null {
    for (const { photos } of days.slice(0, SEARCHED_DAY_COUNT)) {
        const photo = photos.find(
            ({ originalPath, deletedAt }) =>
                originalPath !== null && deletedAt === null,
        )
        if (photo) {
            return photo.originalPath
        }
    }
    return null
}

interface TemplatePreviewProps {
    readonly template: Template
    readonly width: number
}

/** The live stamp in `template`, over the latest original or, without one, an illustration. */
export function TemplatePreview({
    template,
    width,
}: TemplatePreviewProps): ReactNode {
    const { t } = useTranslation()
    const { fileSystem } = useDependencies()
    const { templateLayout } = useSettings()
    const snapshot = use(PreviewSnapshotContext)
    const originalPath = usePhotoLibrary(selectLatestOriginalPath)
    const size = { width, height: Math.round((width * 4) / 3) }

    return (
        <View aria-hidden style={[styles.preview, size]}>
            <LandscapeIllustration {...size} />
            {originalPath !== null && (
                <Image
                    testID="template-preview-photo"
                    source={{ uri: fileSystem.getUri(originalPath) }}
                    cachePolicy="memory"
                    enforceEarlyResizing
                    style={StyleSheet.absoluteFill}
                />
            )}
            {snapshot && (
                <StampOverlay
                    snapshot={{
                        ...snapshot,
                        templateId: template.id,
                        templateLayout: resolveTemplateLayout(
                            template,
                            templateLayout,
                            snapshot.stampSettings.language,
                        ),
                    }}
                    t={t}
                    {...size}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    preview: { borderRadius: PREVIEW_RADIUS, overflow: 'hidden' },
})
