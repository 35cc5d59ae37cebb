import { partitionItems } from '../../domain/partitionItems'
import type { Photo } from '../../domain/photo'
import type { PhotoSection } from '../../domain/photoFilter'

export type GridItem =
    | {
          readonly type: 'header'
          readonly key: string
          readonly section: PhotoSection
      }
    | {
          readonly type: 'row'
          readonly key: string
          readonly photos: readonly Photo[]
      }

/** Flattens `sections` into one header per section and rows of at most `columnCount` photos. */
export function buildGridItems(
    sections: readonly PhotoSection[],
    columnCount: number,
): GridItem[] {
    return sections.flatMap((section): GridItem[] => {
        const key = section.date ?? 'undated'
        const rows = partitionItems(section.photos, { maxCount: columnCount })
        return [
            { type: 'header', key, section },
            ...rows.map((photos, rowIndex): GridItem => ({
                type: 'row',
                key: `${key}/${rowIndex}`,
                photos,
            })),
        ]
    })
}
