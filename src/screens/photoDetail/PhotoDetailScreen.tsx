import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { EmptyState, LoadingState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { useBusyState } from '../../components/useBusyState'
import { useDependencies } from '../../context/DependenciesContext'
import { useLeftToRightIsolation } from '../../context/useLeftToRightIsolation'
import { useIsLibraryLoaded, usePhoto } from '../../context/usePhotos'
import { restorePhotos } from '../../workflows/library/restorePhotos'
import { PhotoDetail } from './PhotoDetail'

function UnknownPhotoState(): ReactNode {
    const { t } = useTranslation()
    const isFullyLoaded = useIsLibraryLoaded()

    if (!isFullyLoaded) {
        return <LoadingState />
    }
    return (
        <EmptyState
            icon="image-off-outline"
            title={t('photoDetail.unknownTitle')}
            message={t('photoDetail.unknownMessage')}
        >
            <ActionButton
                label={t('gallery.open')}
                onPress={() => {
                    router.dismissTo('/gallery')
                }}
            />
        </EmptyState>
    )
}

export function PhotoDetailScreen(): ReactNode {
    const { t } = useTranslation()
    const isolateText = useLeftToRightIsolation()
    const dependencies = useDependencies()
    const { id } = useLocalSearchParams<{ id: string }>()
    const photo = usePhoto(id)
    const { isBusy, trackTask } = useBusyState()

    if (photo?.deletedAt === null) {
        return <PhotoDetail photo={photo} />
    }
    return (
        <Screen
            header={
                <ScreenHeader
                    isCompact={photo !== undefined}
                    title={
                        photo
                            ? isolateText(photo.fileName)
                            : t('photoDetail.title')
                    }
                />
            }
        >
            {photo ? (
                <EmptyState
                    icon="trash-can-outline"
                    title={t('photoDetail.deletedTitle')}
                    message={t('photoDetail.deletedMessage')}
                >
                    <ActionButton
                        icon="restore"
                        label={t('recycleBin.restore')}
                        isBusy={isBusy}
                        onPress={() => {
                            trackTask(restorePhotos(dependencies, [id]))
                        }}
                    />
                </EmptyState>
            ) : (
                <UnknownPhotoState />
            )}
        </Screen>
    )
}
