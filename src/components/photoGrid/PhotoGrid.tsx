import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Photo } from '../../domain/photo'
import type { PhotoSection } from '../../domain/photoFilter'
import { SCREEN_MARGIN, useAppTheme } from '../../theme/theme'
import { DateSectionHeader } from '../DateSectionHeader'
import { FlashListCell } from '../FlashListCell'
import { buildGridItems, type GridItem } from './gridItems'
import { PhotoTile } from './PhotoTile'

interface PhotoGridProps {
    readonly sections: readonly PhotoSection[]
    readonly columnCount: number
    /** `null` outside selection mode. */
    readonly selectedIds: ReadonlySet<string> | null
    /** Also called in selection mode. */
    readonly onPhotoPress: (photo: Photo) => void
    readonly onPhotoLongPress: (photo: Photo) => void
    /** In selection mode, turns each section header into a checkbox. */
    readonly onSectionToggle?: (photos: readonly Photo[]) => void
    readonly onEndReached?: () => void
    /** A change scrolls to the top. */
    readonly scrollResetKey?: string
    /** Like `footer`, it scrolls with the grid, inside the screen margins. */
    readonly header?: ReactNode
    readonly footer?: ReactNode
}

/** A virtualized grid of thumbnails under sticky date headers. It fills its parent. */
export function PhotoGrid({
    sections,
    columnCount,
    selectedIds,
    onPhotoPress,
    onPhotoLongPress,
    onSectionToggle,
    onEndReached,
    scrollResetKey,
    header,
    footer,
}: PhotoGridProps): ReactNode {
    const { colors } = useAppTheme()
    const items = buildGridItems(sections, columnCount)
    const headerIndices = items.flatMap((item, index) =>
        item.type === 'header' ? [index] : [],
    )

    const listRef = useRef<FlashListRef<GridItem>>(null)
    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false })
    }, [scrollResetKey])

    function renderSectionHeader({ date, photos }: PhotoSection): ReactElement {
        const checkbox =
            selectedIds && onSectionToggle
                ? {
                      isChecked: photos.every(({ id }) => selectedIds.has(id)),
                      onToggle: () => {
                          onSectionToggle(photos)
                      },
                  }
                : undefined
        return (
            <View
                style={[styles.margins, { backgroundColor: colors.background }]}
            >
                <DateSectionHeader
                    date={date}
                    photoCount={photos.length}
                    checkbox={checkbox}
                />
            </View>
        )
    }

    function renderRow(photos: readonly Photo[]): ReactElement {
        const cells = Array.from(
            { length: columnCount },
            (_, columnIndex) => photos[columnIndex],
        )
        return (
            <View style={[styles.margins, styles.row]}>
                {/* Keyed by column, so that a recycled row reuses its tiles. */}
                {cells.map((photo, columnIndex) => (
                    <View key={columnIndex} style={styles.cell}>
                        {photo && (
                            <PhotoTile
                                photo={photo}
                                isSelected={selectedIds?.has(photo.id)}
                                onPress={onPhotoPress}
                                onLongPress={onPhotoLongPress}
                            />
                        )}
                    </View>
                ))}
            </View>
        )
    }

    return (
        <FlashList
            ref={listRef}
            testID="photo-grid"
            data={items}
            CellRendererComponent={FlashListCell}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            renderItem={({ item }) =>
                item.type === 'header'
                    ? renderSectionHeader(item.section)
                    : renderRow(item.photos)
            }
            stickyHeaderIndices={headerIndices}
            // Anchoring would leave a newly added first section above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={<View style={styles.margins}>{header}</View>}
            ListFooterComponent={
                <View style={[styles.margins, styles.footer]}>{footer}</View>
            }
            onEndReachedThreshold={2}
            onEndReached={onEndReached}
        />
    )
}

const styles = StyleSheet.create({
    margins: { paddingHorizontal: SCREEN_MARGIN },
    row: { flexDirection: 'row', gap: 4, paddingVertical: 2 },
    cell: { flex: 1, aspectRatio: 1 },
    footer: { paddingBottom: SCREEN_MARGIN },
})
