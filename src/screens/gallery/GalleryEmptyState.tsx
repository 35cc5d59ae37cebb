import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { EmptyState } from '../../components/EmptyState'
import type { IconName } from '../../components/iconName'
import { useDependencies } from '../../context/DependenciesContext'
import type { PhotoFilter } from '../../domain/photoFilter'

const ICONS = {
    search: 'magnify',
    pending: 'cloud-check-outline',
    imported: 'tray-arrow-down',
    project: 'briefcase-outline',
    directory: 'folder-outline',
} satisfies Record<string, IconName>

interface GalleryEmptyStateProps {
    readonly filter: PhotoFilter
    readonly onClearFilter: () => void
}

function getMostSpecificCriterion(
    filter: PhotoFilter,
): keyof typeof ICONS | null {
    if (filter.query !== undefined) {
        return 'search'
    }
    if (filter.category === 'pending' || filter.category === 'imported') {
        return filter.category
    }
    if (filter.projectName !== undefined) {
        return 'project'
    }
    return filter.directoryName === undefined ? null : 'directory'
}

export function GalleryEmptyState({
    filter,
    onClearFilter,
}: GalleryEmptyStateProps): ReactNode {
    const { t } = useTranslation()
    const { addressLookup } = useDependencies()
    const criterion = getMostSpecificCriterion(filter)

    if (criterion === null) {
        return (
            <EmptyState
                icon="image-multiple-outline"
                title={t('gallery.emptyTitle.library')}
                message={t('gallery.emptyMessage.library')}
            >
                <ActionButton
                    icon="camera-outline"
                    label={t('gallery.openCamera')}
                    onPress={() => {
                        router.navigate('/')
                    }}
                />
            </EmptyState>
        )
    }

    return (
        <EmptyState
            icon={ICONS[criterion]}
            title={t(`gallery.emptyTitle.${criterion}`)}
            message={
                criterion === 'search' && !addressLookup
                    ? t('gallery.searchMessageWithoutAddress')
                    : t(`gallery.emptyMessage.${criterion}`)
            }
        >
            <ActionButton
                mode="tonal"
                label={t('gallery.showAll')}
                onPress={onClearFilter}
            />
        </EmptyState>
    )
}
