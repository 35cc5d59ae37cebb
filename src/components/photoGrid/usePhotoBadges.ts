import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useDependencies } from '../../context/DependenciesContext'
import { needsRender, type Photo } from '../../domain/photo'
import { memoizeByIdentity } from '../../domain/photoLibrary'
import type { ReminderState } from '../../domain/reminder'
import { PHOTO_OVERLAY_COLORS } from '../../theme/photoOverlayColors'
import { useAppTheme } from '../../theme/theme'
import type { IconName } from '../iconName'

interface PhotoBadge {
    readonly icon: IconName
    readonly label: string
    readonly color: string
    readonly backgroundColor: string
}

const getPhotoIdsWithReminder = memoizeByIdentity(
    ({ reminders }: ReminderState) =>
        new Set(
            reminders
                .filter(({ state }) => state === 'scheduled')
                .map(({ photoId }) => photoId),
        ),
)

export function usePhotoBadges(photo: Photo): PhotoBadge[] {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const hasReminder = useStore(useDependencies().reminderStore, (state) =>
        getPhotoIdsWithReminder(state).has(photo.id),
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
        photo.status === 'pending_sync' && {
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
