import { router, useIsFocused } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AdSlot } from '../../components/AdSlot'
import { HeaderAction, MenuAction } from '../../components/HeaderAction'
import {
    serializePhotoFilter,
    usePhotoFilterParams,
} from '../../components/photoFilterParams'
import { SelectionHeader } from '../../components/photoGrid/SelectionHeader'
import { usePhotoSelection } from '../../components/photoGrid/usePhotoSelection'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { useBackHandler } from '../../components/useBackHandler'
import { useDisclosure } from '../../components/useDisclosure'
import type { PhotoFilter } from '../../domain/photoFilter'
import { FilterChips } from './FilterChips'
import { GalleryResults } from './GalleryResults'
import { ScopeBottomSheet } from './ScopeBottomSheet'
import { SearchHeader } from './SearchHeader'
import { SelectionToolbar } from './SelectionToolbar'

function setFilterParams(filter: PhotoFilter): void {
    router.setParams(serializePhotoFilter(filter))
}

export function GalleryScreen(): ReactNode {
    const { t } = useTranslation()
    const { category, projectName, directoryName } = usePhotoFilterParams()
    const selection = usePhotoSelection()
    const scopeSheet = useDisclosure()
    // `null` while the search field is closed.
    const [searchText, setSearchText] = useState<string | null>(null)
    // Not deferred: FlashList mutates its layout while rendering, so an interrupted render is unsafe.
    const query = searchText?.trim()
    const filter = {
        category,
        projectName,
        directoryName,
        query: query === '' ? undefined : query,
    }
    const { selectedIds } = selection

    function closeSearch(): void {
        setSearchText(null)
    }

    useBackHandler(
        useIsFocused() && searchText !== null && !selectedIds,
        closeSearch,
    )

    function renderHeader(): ReactNode {
        if (selectedIds) {
            return (
                <SelectionHeader
                    selectedCount={selectedIds.size}
                    onClose={selection.endSelection}
                />
            )
        }
        if (searchText !== null) {
            return (
                <SearchHeader
                    query={searchText}
                    onQueryChange={setSearchText}
                    onClose={closeSearch}
                />
            )
        }
        return (
            <ScreenHeader
                title={t('navigation.gallery')}
                leading={<MenuAction />}
            >
                <HeaderAction
                    icon="magnify"
                    label={t('gallery.search')}
                    onPress={() => {
                        setSearchText('')
                    }}
                />
                <HeaderAction
                    icon="filter-variant"
                    label={t('gallery.scope.title')}
                    onPress={scopeSheet.onOpen}
                />
                <HeaderAction
                    icon="checkbox-multiple-marked-outline"
                    label={t('photoGrid.select')}
                    onPress={selection.startSelection}
                />
            </ScreenHeader>
        )
    }

    return (
        <Screen isAboveTabBar header={renderHeader()}>
            <FilterChips
                filter={filter}
                disabled={selectedIds !== null}
                onCategoryChange={(nextCategory) => {
                    setFilterParams({
                        category: nextCategory,
                        projectName,
                        directoryName,
                    })
                }}
                onScopePress={scopeSheet.onOpen}
            />
            <GalleryResults
                filter={filter}
                isSearchOpen={searchText !== null}
                selection={selection}
                onClearFilter={() => {
                    setFilterParams({})
                    closeSearch()
                }}
            />
            {selectedIds ? (
                <SelectionToolbar
                    selectedIds={selectedIds}
                    onComplete={selection.endSelection}
                />
            ) : (
                <AdSlot />
            )}
            {scopeSheet.isOpen && (
                <ScopeBottomSheet
                    scope={filter}
                    onSelect={(scope) => {
                        setFilterParams({ category, ...scope })
                    }}
                    onClose={scopeSheet.onClose}
                />
            )}
        </Screen>
    )
}
