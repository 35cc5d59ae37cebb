import { useTranslation } from 'react-i18next'
import { useCurrentDate } from '../../context/useCurrentDate'
import { useStampSettings } from '../../context/useSettings'
import {
    formatDate,
    formatTime,
    getDeviceDateTime,
    getEpochDay,
} from '../../domain/dateTime'

/** Returns a formatter for the device's time zone: "Tomorrow, 09:00" or "Mon, 11 Jan 2027, 09:00". */
export function useReminderTimeFormatter(): (fireAt: Date | string) => string {
    const { t } = useTranslation()
    const locale = useStampSettings()
    const currentDate = useCurrentDate()
    const labelByDayOffset = new Map([
        [-1, t('common.yesterday')],
        [0, t('common.today')],
        [1, t('reminders.tomorrow')],
    ])

    return (fireAt) => {
        const { date, time } = getDeviceDateTime(new Date(fireAt))
        const dayOffset = getEpochDay(date) - getEpochDay(currentDate)
        return t('reminders.dateTime', {
            date:
                labelByDayOffset.get(dayOffset) ??
                formatDate(date, locale.language, 'mediumWithWeekday'),
            time: formatTime(time, locale, 'minutes'),
        })
    }
}
