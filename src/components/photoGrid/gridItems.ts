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
    return sections.flatMap((section) => {
        const key = section.date ?? 'undated'
        const items: GridItem[] = [{ type: 'header', key, section }]
        for (
            let index = 0;
            index < section.photos.length;
            index += columnCount
        ) {
            items.push({
                type: 'row',
                key: `${key}/${index}`,
                photos: section.photos.slice(index, index + columnCount),
            })
        }
        return items
    })
}
