import type { ReactNode } from 'react'
import { Image } from 'react-native'
import { useDependencies } from '../../context/DependenciesContext'

interface StoredImageProps {
    /** Relative to the document directory. */
    readonly path: string
    readonly width: number
    readonly height: number
    readonly resizeMode?: 'cover' | 'contain'
    readonly onLoad?: (path: string) => void
    readonly onError?: (path: string) => void
}

/** An image that is complete at `onLoad`: Android neither downsamples it nor fades it in. */
export function StoredImage({
    path,
    width,
    height,
    resizeMode = 'cover',
    onLoad,
    onError,
}: StoredImageProps): ReactNode {
    const { fileSystem } = useDependencies()

    return (
        <Image
            testID="stamp-image"
            source={{ uri: fileSystem.getUri(path) }}
            resizeMode={resizeMode}
            resizeMethod="none"
            fadeDuration={0}
            accessibilityIgnoresInvertColors
            style={{ width, height }}
            onLoad={() => onLoad?.(path)}
            onError={() => onError?.(path)}
        />
    )
}
