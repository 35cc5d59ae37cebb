import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useDependencies } from '../../context/DependenciesContext'
import { hasStampedFile, type Photo } from '../../domain/photo'
import { getStampedPath, getThumbnailPath } from '../../domain/storagePaths'

export type PhotoVariant = 'stamped' | 'original'

interface PhotoImageProps {
    readonly photo: Photo
    readonly variant: PhotoVariant | 'thumbnail'
    /** Decodes at full resolution instead of the view's size. */
    readonly isZoomable?: boolean
}

/** Fits one file of `photo` into the parent, uncropped. */
export function PhotoImage({
    photo,
    variant,
    isZoomable = false,
}: PhotoImageProps): ReactNode {
    const { fileSystem } = useDependencies()
    const path = {
        original: photo.originalPath,
        stamped: hasStampedFile(photo) ? getStampedPath(photo) : null,
        thumbnail: hasStampedFile(photo) ? getThumbnailPath(photo) : null,
    }[variant]

    if (path === null) {
        return null
    }

    // A re-stamped file keeps its URI, so it bypasses the cache and remounts for each revision.
    return (
        <Image
            key={`${path}:${photo.renderedRevision}`}
            testID={`photo-image-${variant}`}
            source={{ uri: fileSystem.getUri(path) }}
            cachePolicy={variant === 'thumbnail' ? 'memory' : 'none'}
            allowDownscaling={!isZoomable}
            contentFit="contain"
            accessibilityLabel=""
            style={styles.image}
        />
    )
}

const styles = StyleSheet.create({
    image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
})
