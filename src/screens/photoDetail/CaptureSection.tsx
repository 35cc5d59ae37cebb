import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import type { IconName } from '../../components/iconName'
import { ListRow } from '../../components/ListRow'
import { useReminderTimeFormatter } from '../../components/reminders/useReminderTimeFormatter'
import { Section } from '../../components/Section'
import { useDependencies } from '../../context/DependenciesContext'
import { useStampSettings } from '../../context/useSettings'
import { formatDate, formatUtcOffset } from '../../domain/dateTime'
import type { Photo } from '../../domain/photo'
import { selectScheduledReminders } from '../../domain/reminderList'
import {
    formatBearing,
    formatCaptureTime,
    formatWeather,
} from '../../domain/valueFormats'
import { LocationRows } from './LocationRows'

interface OptionalRowProps {
    readonly icon: IconName
    readonly label: string
    readonly value: string | null
}

function OptionalRow({ icon, label, value }: OptionalRowProps): ReactNode {
    return value ? (
        <ListRow icon={icon} title={value} description={label} />
    ) : null
}

interface PhotoProps {
    readonly photo: Photo
}

function ReminderRow({ photo }: PhotoProps): ReactNode {
    const { t } = useTranslation()
    const formatReminderTime = useReminderTimeFormatter()
    const reminder = useStore(useDependencies().reminderStore, (state) =>
        selectScheduledReminders(state).find(
            ({ photoId }) => photoId === photo.id,
        ),
    )

    return (
        <OptionalRow
            icon="bell-outline"
            label={t('photoGrid.hasReminder')}
            value={reminder ? formatReminderTime(reminder.fireAt) : null}
        />
    )
}

export function CaptureSection({ photo }: PhotoProps): ReactNode {
    const { t } = useTranslation()
    const locale = useStampSettings()
    const { location, weather, bearing, assignedDate } = photo
    const isZoned = photo.captureTimeKind === 'zoned'
    // The offset is shown on its own line.
    const localTime = formatCaptureTime(
        isZoned ? { ...photo, captureTimeKind: 'local' } : photo,
        locale,
        'seconds',
    )

    return (
        <Section>
            {location ? (
                <LocationRows photo={photo} location={location} />
            ) : (
                <ListRow
                    icon="map-marker-off-outline"
                    title={t('stamp.locationUnavailable')}
                />
            )}
            <ListRow
                icon="clock-outline"
                title={localTime ?? t('photoDetail.timeUnknown')}
                description={isZoned && formatUtcOffset(photo.utcOffsetMinutes)}
            />
            <OptionalRow
                icon="calendar-edit"
                label={t('photoDetail.assignedDate')}
                value={
                    assignedDate &&
                    formatDate(
                        assignedDate,
                        locale.language,
                        'mediumWithWeekday',
                    )
                }
            />
            <OptionalRow
                icon="note-text-outline"
                label={t('photoDetail.note')}
                value={photo.dynamicNote}
            />
            <OptionalRow
                icon="pin-outline"
                label={t('photoDetail.permanentNote')}
                value={photo.permanentNote}
            />
            <OptionalRow
                icon="briefcase-outline"
                label={t('fields.project')}
                value={photo.projectName}
            />
            <OptionalRow
                icon="weather-partly-cloudy"
                label={t('fields.weather')}
                value={
                    weather &&
                    formatWeather(weather, photo.stampSettings.units, t)
                }
            />
            <OptionalRow
                icon="compass-outline"
                label={t('fields.bearing')}
                value={bearing && formatBearing(bearing, t)}
            />
            <ReminderRow photo={photo} />
        </Section>
    )
}
