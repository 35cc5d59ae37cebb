import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import { usePhotoLibrary } from '../../context/usePhotos'
import type { PhotoLibrary } from '../../domain/photoLibrary'

/** The library as of the last time the screen was focused, so that a capture does not rebuild a hidden grid. */
export function useFocusedLibrary(): PhotoLibrary {
    const library = usePhotoLibrary((state) => state)
    const isFocused = useIsFocused()
    const [focusedLibrary, setFocusedLibrary] = useState(library)

    if (isFocused && focusedLibrary !== library) {
        setFocusedLibrary(library)
    }
    return focusedLibrary
}
