import { Image } from 'expo-image'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View, type DimensionValue } from 'react-native'
import { Icon } from 'react-native-paper'
import { useDependencies } from '../context/DependenciesContext'
import { hasStampedFile, type Photo } from '../domain/photo'
import { getThumbnailPath } from '../domain/storagePaths'
import { useAppTheme } from '../theme/theme'

export const THUMBNAIL_RADIUS = 10

interface PhotoThumbnailProps {
    readonly photo: Photo
    /** The side of the square. */
    readonly size: DimensionValue
}

/** A decorative square crop. It never loads a full-size image, so an unrendered photo shows an icon. */
export function PhotoThumbnail({
    photo,
    size,
}: PhotoThumbnailProps): ReactNode {
    const { colors } = useAppTheme()
    const { fileSystem } = useDependencies()
    // Stores the path rather than a flag, because lists recycle this component.
    const [failedPath, setFailedPath] = useState<string | null>(null)
    const path = getThumbnailPath(photo)
    const hasFailed = failedPath === path

    return (
        <View
            aria-hidden
            style={[
                styles.frame,
                {
                    width: size,
                    height: size,
                    backgroundColor: colors.surfaceContainerHighest,
                },
            ]}
        >
            {hasStampedFile(photo) && !hasFailed ? (
                <Image
                    testID="photo-thumbnail"
                    source={{ uri: fileSystem.getUri(path) }}
                    recyclingKey={photo.id}
                    cachePolicy="memory"
                    contentPosition="top"
                    accessibilityLabel=""
                    style={StyleSheet.absoluteFill}
                    onError={() => {
                        setFailedPath(path)
                    }}
                />
            ) : (
                <Icon
                    source={
                        hasFailed ? 'image-broken-variant' : 'image-outline'
                    }
                    size={28}
                    color={colors.outline}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: THUMBNAIL_RADIUS,
        overflow: 'hidden',
    },
})
