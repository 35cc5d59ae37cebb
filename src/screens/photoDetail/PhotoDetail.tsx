import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { HeaderAction } from '../../components/HeaderAction'
import { Screen, ScreenScrollView } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { useBusyState } from '../../components/useBusyState'
import { useDependencies } from '../../context/DependenciesContext'
import { useLeftToRightIsolation } from '../../context/useLeftToRightIsolation'
import { hasStampedFile, needsRender, type Photo } from '../../domain/photo'
import { getStampedPath } from '../../domain/storagePaths'
import {
    shareOriginalPhoto,
    shareStampedPhoto,
} from '../../workflows/library/sharePhoto'
import { CaptureSection } from './CaptureSection'
import { FileSection } from './FileSection'
import { IntegrityCard } from './IntegrityCard'
import { PhotoActions } from './PhotoActions'
import { PhotoCarousel } from './PhotoCarousel'
import type { PhotoVariant } from './PhotoImage'
import { PhotoMenu } from './PhotoMenu'
import { PhotoNotices } from './PhotoNotices'
import { PhotoViewer } from './PhotoViewer'
import { useHasFile } from './useHasFile'
import { usePhotoPager } from './usePhotoPager'

const MAX_LARGE_TITLE_LENGTH = 14

interface PhotoDetailProps {
    readonly photo: Photo
}

export function PhotoDetail({ photo }: PhotoDetailProps): ReactNode {
    const { t } = useTranslation()
    const isolateText = useLeftToRightIsolation()
    const dependencies = useDependencies()
    const pager = usePhotoPager(photo)
    const hasFile = useHasFile(
        hasStampedFile(photo) ? getStampedPath(photo) : null,
    )
    const hasOriginal = useHasFile(photo.originalPath)
    const [viewerVariant, setViewerVariant] = useState<PhotoVariant | null>(
        null,
    )
    // Android rejects a share request while another one is open.
    const { isBusy: isSharing, trackTask } = useBusyState()
    const canShareStamped = hasFile && !needsRender(photo) && !isSharing

    function shareStampedFile(): void {
        trackTask(shareStampedPhoto(dependencies, photo.id))
    }

    function shareOriginal(): void {
        trackTask(shareOriginalPhoto(dependencies, photo.id))
    }

    function viewOriginal(): void {
        setViewerVariant('original')
    }

    const header = (
        <ScreenHeader
            title={isolateText(photo.fileName)}
            isCompact={photo.fileName.length > MAX_LARGE_TITLE_LENGTH}
        >
            {hasOriginal && (
                <HeaderAction
                    icon="draw"
                    label={t('photoDetail.markup')}
                    onPress={() => {
                        router.push(`/markup/${photo.id}`)
                    }}
                />
            )}
            <PhotoMenu
                photo={photo}
                hasOriginal={hasOriginal}
                onViewOriginal={viewOriginal}
                onShareOriginal={shareOriginal}
            />
        </ScreenHeader>
    )

    return (
        <Screen
            header={header}
            footer={
                <PhotoActions
                    key={photo.id}
                    photo={photo}
                    canShare={canShareStamped}
                    onShare={shareStampedFile}
                />
            }
        >
            <ScreenScrollView>
                <PhotoCarousel
                    photo={photo}
                    pager={pager}
                    hasFile={hasFile}
                    onZoom={() => {
                        setViewerVariant('stamped')
                    }}
                />
                <PhotoNotices
                    photo={photo}
                    hasFile={hasFile}
                    hasOriginal={hasOriginal}
                />
                {hasStampedFile(photo) && (
                    <IntegrityCard key={photo.id} photo={photo} />
                )}
                <CaptureSection photo={photo} />
                <FileSection
                    photo={photo}
                    hasOriginal={hasOriginal}
                    onViewOriginal={viewOriginal}
                />
            </ScreenScrollView>
            {viewerVariant !== null && (
                <PhotoViewer
                    photo={photo}
                    variant={viewerVariant}
                    pager={pager}
                    canShare={
                        viewerVariant === 'original'
                            ? !isSharing
                            : canShareStamped
                    }
                    onShare={
                        viewerVariant === 'original'
                            ? shareOriginal
                            : shareStampedFile
                    }
                    onClose={() => {
                        setViewerVariant(null)
                    }}
                />
            )}
        </Screen>
    )
}
