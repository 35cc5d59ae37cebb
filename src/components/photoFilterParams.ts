import { useLocalSearchParams } from 'expo-router'
import { PHOTO_CATEGORIES, type PhotoFilter } from '../domain/photoFilter'

type PhotoFilterParams = Partial<
    Record<'category' | 'project' | 'directory' | 'query', string>
>

export function serializePhotoFilter(filter: PhotoFilter): PhotoFilterParams {
    return {
        category: filter.category,
        project: filter.projectName,
        directory: filter.directoryName,
        query: filter.query,
    }
}

/** The filter in the route parameters. The gallery passes it to the detail screen, which pages through the same photos. */
export function usePhotoFilterParams(): PhotoFilter {
    const { category, project, directory, query } =
        useLocalSearchParams<PhotoFilterParams>()

    return {
        category: PHOTO_CATEGORIES.find((candidate) => candidate === category),
        projectName: project,
        directoryName: directory,
        query,
    }
}
