import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppBottomSheet } from '../../components/AppBottomSheet'
import { HeaderAction } from '../../components/HeaderAction'
import type { IconName } from '../../components/iconName'
import { ListRow } from '../../components/ListRow'
import { ProjectBottomSheet } from '../../components/ProjectBottomSheet'
import { useDisclosure } from '../../components/useDisclosure'
import { useProjectMove } from '../../components/useProjectMove'
import { useErrorReporter } from '../../context/useErrorReporter'
import type { Photo } from '../../domain/photo'

interface PhotoMenuProps {
    readonly photo: Photo
    readonly hasOriginal: boolean
    readonly onViewOriginal: () => void
    readonly onShareOriginal: () => void
}

export function PhotoMenu({
    photo,
    hasOriginal,
    onViewOriginal,
    onShareOriginal,
}: PhotoMenuProps): ReactNode {
    const { t } = useTranslation()
    const reportError = useErrorReporter()
    const movePhotos = useProjectMove()
    const menu = useDisclosure()
    const projectSheet = useDisclosure()

    function renderItem(
        icon: IconName,
        title: string,
        onPress: () => void,
    ): ReactNode {
        return (
            <ListRow
                icon={icon}
                title={title}
                onPress={() => {
                    menu.onClose()
                    onPress()
                }}
            />
        )
    }

    return (
        <>
            <HeaderAction
                icon="dots-vertical"
                label={t('common.more')}
                onPress={menu.onOpen}
            />
            {menu.isOpen && (
                <AppBottomSheet onDismiss={menu.onClose}>
                    {renderItem(
                        'folder-move-outline',
                        t('projects.moveTitle'),
                        projectSheet.onOpen,
                    )}
                    {hasOriginal &&
                        renderItem(
                            'image-outline',
                            t('photoDetail.viewOriginal'),
                            onViewOriginal,
                        )}
                    {hasOriginal &&
                        renderItem(
                            'share-variant-outline',
                            t('photoDetail.shareOriginal'),
                            onShareOriginal,
                        )}
                </AppBottomSheet>
            )}
            {projectSheet.isOpen && (
                <ProjectBottomSheet
                    title={t('projects.moveTitle')}
                    selectedName={photo.projectName}
                    onSelect={(name) => {
                        movePhotos([photo.id], name).catch(reportError)
                    }}
                    onClose={projectSheet.onClose}
                />
            )}
        </>
    )
}
