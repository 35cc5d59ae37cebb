import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppBottomSheet } from '../../components/AppBottomSheet'
import { RadioRow } from '../../components/ListRow'
import { Footnote } from '../../components/Section'
import { SegmentedControl } from '../../components/SegmentedControl'
import { TextField } from '../../components/TextField'
import { usePhotoLibrary } from '../../context/usePhotos'
import type { PhotoFilter } from '../../domain/photoFilter'
import { normalizeSearchText } from '../../domain/photoSearch'
import {
    selectDirectorySummaries,
    selectProjectSummaries,
} from '../../domain/photoSummaries'
import { SCREEN_MARGIN } from '../../theme/theme'

const SCOPE_FIELDS = ['projectName', 'directoryName'] as const
/** The date rule creates a directory per day, so a longer list is narrowed by name. */
const MAX_ROW_COUNT = 30

type ScopeField = (typeof SCOPE_FIELDS)[number]
type Scope = Pick<PhotoFilter, ScopeField>

interface ScopeBottomSheetProps {
    readonly scope: Scope
    readonly onSelect: (scope: Scope) => void
    readonly onClose: () => void
}

/** Restricts the gallery to one project or one directory. */
export function ScopeBottomSheet({
    scope,
    onSelect,
    onClose,
}: ScopeBottomSheetProps): ReactNode {
    const { t } = useTranslation()
    const [field, setField] = useState<ScopeField>(
        scope.directoryName === undefined ? 'projectName' : 'directoryName',
    )
    const [query, setQuery] = useState('')
    const summaries = usePhotoLibrary(
        field === 'projectName'
            ? selectProjectSummaries
            : selectDirectorySummaries,
    )
    const searchText = normalizeSearchText(query.trim())
    const matches = [...summaries].filter(([name]) =>
        normalizeSearchText(name).includes(searchText),
    )

    function selectScope(nextScope: Scope): void {
        onSelect(nextScope)
        onClose()
    }

    return (
        <AppBottomSheet title={t('gallery.scope.title')} onDismiss={onClose}>
            <View style={styles.padded}>
                <SegmentedControl
                    accessibilityLabel={t('gallery.scope.title')}
                    values={SCOPE_FIELDS}
                    selectedValue={field}
                    getLabel={(value) => t(`gallery.scope.${value}`)}
                    onSelect={(value) => {
                        setField(value)
                        setQuery('')
                    }}
                />
                {summaries.size > MAX_ROW_COUNT && (
                    <TextField
                        surface="sheet"
                        label={t('gallery.scope.find')}
                        value={query}
                        onChangeText={setQuery}
                    />
                )}
            </View>
            <RadioRow
                title={t('gallery.scope.any')}
                isChecked={
                    (scope.projectName ?? scope.directoryName) === undefined
                }
                onPress={() => {
                    selectScope({})
                }}
            />
            {matches.slice(0, MAX_ROW_COUNT).map(([name, { photoCount }]) => (
                <RadioRow
                    key={name}
                    title={name}
                    description={t('common.photoCount', { count: photoCount })}
                    isChecked={name === scope[field]}
                    onPress={() => {
                        selectScope({ [field]: name })
                    }}
                />
            ))}
            <View style={styles.padded}>
                {matches.length === 0 && (
                    <Footnote>{t('gallery.scope.noMatch')}</Footnote>
                )}
                {matches.length > MAX_ROW_COUNT && (
                    <Footnote>{t('gallery.scope.truncated')}</Footnote>
                )}
            </View>
        </AppBottomSheet>
    )
}

const styles = StyleSheet.create({
    padded: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
})
