import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/Notice'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { useSyncProviders } from '../../context/useSyncProviders'
import { needsRender, needsSync, type Photo } from '../../domain/photo'
import { formatSyncFailure } from '../../i18n/formatSyncFailure'
import { restampPhoto } from '../../workflows/library/restampPhoto'

interface PhotoNoticesProps {
    readonly photo: Photo
    readonly hasFile: boolean
    readonly hasOriginal: boolean
}

/** The one most urgent fact about the stamped file. */
function StatusNotice({
    photo,
    hasFile,
    hasOriginal,
}: PhotoNoticesProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const providers = useSyncProviders()

    function requestRender(): void {
        restampPhoto(dependencies, photo.id).catch(reportError)
    }

    if (needsRender(photo) && hasOriginal) {
        return (
            <Notice
                icon="timer-sand"
                title={t('photoGrid.rendering')}
                text={t('photoDetail.rendering')}
                action={{ label: t('common.retry'), onPress: requestRender }}
            />
        )
    }
    if (!hasFile || needsRender(photo)) {
        return (
            <Notice
                tone="error"
                icon="image-broken-variant"
                title={t('photoDetail.fileMissing')}
                text={
                    hasOriginal
                        ? t('photoDetail.fileRecoverable')
                        : t('photoDetail.fileUnrecoverable')
                }
                action={
                    hasOriginal
                        ? {
                              label: t('photoDetail.restamp'),
                              onPress: requestRender,
                          }
                        : undefined
                }
            />
        )
    }
    if (!needsSync(photo)) {
        return null
    }

    const scanAction = {
        label: t('gallery.scan'),
        onPress: () => {
            router.navigate('/sync-scan')
        },
    }
    return photo.status === 'sync_failed' ? (
        <Notice
            tone="error"
            icon="cloud-alert-outline"
            title={t('photoGrid.syncFailed')}
            text={formatSyncFailure(photo.syncFailure, t)}
            action={scanAction}
        />
    ) : (
        <Notice
            tone="warning"
            icon="cloud-sync-outline"
            title={t('photoGrid.pendingSync')}
            text={t(`syncScan.${providers}.pending`)}
            action={scanAction}
        />
    )
}

export function PhotoNotices(props: PhotoNoticesProps): ReactNode {
    const { t } = useTranslation()
    const { location, source } = props.photo

    return (
        <>
            <StatusNotice {...props} />
            {location?.isMocked && (
                <Notice
                    tone="warning"
                    icon="map-marker-alert-outline"
                    title={t('stamp.mockedLocation')}
                    text={t('photoDetail.locationMocked')}
                />
            )}
            {source === 'imported' && (
                <Notice
                    icon="tray-arrow-down"
                    title={t('common.imported')}
                    text={t('photoDetail.imported')}
                />
            )}
        </>
    )
}
