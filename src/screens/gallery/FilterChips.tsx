import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { ToggleChip } from '../../components/ToggleChip'
import { useUnsyncedCount } from '../../context/usePhotos'
import { useSyncProviders } from '../../context/useSyncProviders'
import {
    PHOTO_CATEGORIES,
    type PhotoCategory,
    type PhotoFilter,
} from '../../domain/photoFilter'
import { SCREEN_MARGIN } from '../../theme/theme'

interface FilterChipsProps {
    readonly filter: PhotoFilter
    readonly disabled: boolean
    readonly onCategoryChange: (category: PhotoCategory) => void
    readonly onScopePress: () => void
}

export function FilterChips({
    filter,
    disabled,
    onCategoryChange,
    onScopePress,
}: FilterChipsProps): ReactNode {
    const { t } = useTranslation()
    const unsyncedCount = useUnsyncedCount()
    const selectedCategory = filter.category ?? 'all'
    const hasSyncScan = useSyncProviders() !== 'none' || unsyncedCount > 0
    const categories = PHOTO_CATEGORIES.filter(
        (category) => category !== 'pending' || hasSyncScan,
    )
    const scopeName = filter.projectName ?? filter.directoryName
    const isWholeLibrary = scopeName === undefined && !filter.query
    const labels: Record<PhotoCategory, string> = {
        all: t('gallery.all'),
        pending:
            unsyncedCount > 0 && isWholeLibrary
                ? t('gallery.pendingWithCount', { total: unsyncedCount })
                : t('photoGrid.pendingSync'),
        imported: t('gallery.imported'),
    }

    return (
        <View>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.chips}
            >
                {scopeName !== undefined && (
                    <View style={styles.scope}>
                        <ToggleChip
                            isSelected
                            icon={
                                filter.projectName === undefined
                                    ? 'folder-outline'
                                    : 'briefcase-outline'
                            }
                            label={scopeName}
                            disabled={disabled}
                            onPress={onScopePress}
                        />
                    </View>
                )}
                {categories.map((category) => (
                    <ToggleChip
                        key={category}
                        label={labels[category]}
                        isSelected={category === selectedCategory}
                        disabled={disabled}
                        onPress={() => {
                            onCategoryChange(category)
                        }}
                    />
                ))}
            </ScrollView>
        </View>
    )
}

const styles = StyleSheet.create({
    chips: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
    scope: { maxWidth: 220 },
})
