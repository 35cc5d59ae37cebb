import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { HeaderAction } from '../../components/HeaderAction'
import { ListRow } from '../../components/ListRow'
import { PhotoThumbnail } from '../../components/PhotoThumbnail'
import { usePhoto } from '../../context/usePhotos'
import type { Reminder } from '../../domain/reminder'
import { isolateLeftToRight, joinParts } from '../../domain/text'

interface ReminderRowProps {
    readonly reminder: Reminder
    readonly timeText: string
    readonly onRemove: () => void
}

export function ReminderRow({
    reminder,
    timeText,
    onRemove,
}: ReminderRowProps): ReactNode {
    const { t } = useTranslation()
    const photo = usePhoto(reminder.photoId)
    const name = photo
        ? photo.dynamicNote || isolateLeftToRight(photo.fileName)
        : timeText

    return (
        <ListRow
            title={timeText}
            description={photo && joinParts([photo.projectName, name])}
            icon={photo ? undefined : 'image-outline'}
            leading={photo && <PhotoThumbnail photo={photo} size={56} />}
            action={
                <HeaderAction
                    icon={
                        reminder.state === 'fired'
                            ? 'check'
                            : 'trash-can-outline'
                    }
                    label={t('reminders.remove', { name })}
                    onPress={onRemove}
                />
            }
            onPress={() => {
                router.push(`/photo/${reminder.photoId}`)
            }}
        />
    )
}
