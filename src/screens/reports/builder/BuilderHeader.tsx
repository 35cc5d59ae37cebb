import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppBottomSheet } from '../../../components/AppBottomSheet'
import { ExportBottomSheet } from '../../../components/ExportBottomSheet'
import { HeaderAction } from '../../../components/HeaderAction'
import { ListRow } from '../../../components/ListRow'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { useDisclosure } from '../../../components/useDisclosure'
import { useDependencies } from '../../../context/DependenciesContext'
import type { Photo } from '../../../domain/photo'
import type { ReportDraft } from '../../../domain/report'
import { useStore } from 'zustand'

interface BuilderHeaderProps {
    readonly draft: ReportDraft
    readonly photos: readonly Photo[]
    readonly canExport: boolean
    readonly onStartSelection: () => void
    readonly onImport: () => void
}

export function BuilderHeader({
    draft,
    photos,
    canExport,
    onStartSelection,
    onImport,
}: BuilderHeaderProps): ReactNode {
    const { t } = useTranslation()
    const isSaved = useStore(useDependencies().reportStore, ({ reports }) =>
        reports?.some(({ id }) => id === draft.id),
    )
    const menu = useDisclosure()
    const exportSheet = useDisclosure()

    return (
        <ScreenHeader
            title={isSaved ? t('reportBuilder.editTitle') : t('reports.create')}
        >
            <HeaderAction
                icon="checkbox-multiple-marked-outline"
                label={t('photoGrid.select')}
                disabled={photos.length === 0}
                onPress={onStartSelection}
            />
            <HeaderAction
                icon="dots-vertical"
                label={t('common.more')}
                onPress={menu.onOpen}
            />
            {menu.isOpen && (
                <AppBottomSheet onDismiss={menu.onClose}>
                    <ListRow
                        icon="image-plus-outline"
                        title={t('photoImport.action')}
                        onPress={() => {
                            menu.onClose()
                            onImport()
                        }}
                    />
                    <ListRow
                        icon="file-export-outline"
                        title={t('reports.otherFormats')}
                        description={t('reports.otherFormatsDescription')}
                        disabled={!canExport}
                        onPress={() => {
                            menu.onClose()
                            exportSheet.onOpen()
                        }}
                    />
                </AppBottomSheet>
            )}
            {exportSheet.isOpen && (
                <ExportBottomSheet
                    photos={photos}
                    name={draft.title}
                    onClose={exportSheet.onClose}
                />
            )}
        </ScreenHeader>
    )
}
