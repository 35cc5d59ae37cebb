import { useStore } from 'zustand'
import type { Photo } from '../domain/photo'
import { selectUnsyncedPhotos, type PhotoLibrary } from '../domain/photoLibrary'
import { useDependencies } from './DependenciesContext'

/** @param selectValue Must return a stable reference for an unchanged library; see `createPhotoSelector`. */
export function usePhotoLibrary<Value>(
    selectValue: (library: PhotoLibrary) => Value,
): Value {
    return useStore(useDependencies().photoStore, selectValue)
}

/** `undefined` for an unknown `id`, and for a record whose shard has not loaded yet. */
export function usePhoto(id: string): Photo | undefined {
    const { photoStore } = useDependencies()
    return useStore(photoStore, () => photoStore.getPhoto(id))
}

export function useIsLibraryLoaded(): boolean {
    return usePhotoLibrary((library) => library.isFullyLoaded)
}

export function useUnsyncedCount(): number {
    return usePhotoLibrary((library) => selectUnsyncedPhotos(library).length)
}
