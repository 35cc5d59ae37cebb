import { useRoute } from 'expo-router'
import * as v from 'valibot'
import { PHOTO_CATEGORIES, type PhotoFilter } from '../domain/photoFilter'

const TextParamSchema = v.fallback(v.optional(v.string()), undefined)

/** An invalid parameter is ignored. */
const PhotoFilterParamsSchema = v.object({
    category: v.fallback(v.optional(v.picklist(PHOTO_CATEGORIES)), undefined),
    project: TextParamSchema,
    directory: TextParamSchema,
    query: TextParamSchema,
})

export function serializePhotoFilter(
    filter: PhotoFilter,
): v.InferOutput<typeof PhotoFilterParamsSchema> {
    return {
        category: filter.category,
        project: filter.projectName,
        directory: filter.directoryName,
        query: filter.query,
    }
}

/** The filter in the route parameters. The gallery passes it to the detail screen, which pages through the same photos. */
export function usePhotoFilterParams(): PhotoFilter {
    // useLocalSearchParams decodes a second time, which would turn the name "Lot%2012" into "Lot 12".
    const { params = {} } = useRoute()
    const { category, project, directory, query } = v.parse(
        PhotoFilterParamsSchema,
        params,
    )

    return { category, projectName: project, directoryName: directory, query }
}
