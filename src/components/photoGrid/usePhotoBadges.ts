import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useDependencies } from '../../context/DependenciesContext'
import { hasStampedFile, needsRender, type Photo } from '../../domain/photo'
import { selectReminderPhotoIds } from '../../domain/reminderList'
import { PHOTO_OVERLAY_COLORS } from '../../theme/photoOverlayColors'
import { useAppTheme } from '../../theme/theme'
import type { IconName } from '../iconName'

interface PhotoBadge {
    readonly icon: IconName
    readonly label: string
    readonly color: string
    readonly backgroundColor: string
}

export function usePhotoBadges(photo: Photo): PhotoBadge[] {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const hasReminder = useStore(useDependencies().reminderStore, (state) =>
        selectReminderPhotoIds(state).has(photo.id),
    )

    const badges: (PhotoBadge | false)[] = [
        needsRender(photo) && {
            ...PHOTO_OVERLAY_COLORS,
            icon: 'timer-sand',
            label: t('photoGrid.rendering'),
        },
        hasReminder && {
            ...PHOTO_OVERLAY_COLORS,
            icon: 'bell-outline',
            label: t('photoGrid.hasReminder'),
        },
        photo.source === 'imported' && {
            ...PHOTO_OVERLAY_COLORS,
            icon: 'tray-arrow-down',
            label: t('common.imported'),
        },
        // A capture is pending_sync while its first requests run.
        photo.status === 'pending_sync' &&
            hasStampedFile(photo) && {
                icon: 'cloud-sync-outline',
                label: t('photoGrid.pendingSync'),
                color: colors.onWarningContainer,
                backgroundColor: colors.warningContainer,
            },
        photo.status === 'sync_failed' && {
            icon: 'cloud-alert-outline',
            label: t('photoGrid.syncFailed'),
            color: colors.onError,
            backgroundColor: colors.error,
        },
    ]
    return badges.filter((badge) => badge !== false)
}
