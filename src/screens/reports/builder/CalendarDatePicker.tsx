import type { ReactNode } from 'react'
import { useDependencies } from '../../../context/DependenciesContext'
import { getDeviceDateTime } from '../../../domain/dateTime'

interface CalendarDatePickerProps {
    /** `YYYY-MM-DD`, as is the confirmed date. */
    readonly initialDate: string
    readonly onConfirm: (date: string) => void
    /** Also called before `onConfirm`. */
    readonly onClose: () => void
}

export function CalendarDatePicker({
    initialDate,
    onConfirm,
    onClose,
}: CalendarDatePickerProps): ReactNode {
    const { DateTimePicker } = useDependencies()

    return (
        <DateTimePicker
            mode="date"
            // Local noon exists on every day, whereas a daylight saving change can skip midnight.
            value={new Date(`${initialDate}T12:00:00`)}
            onConfirm={(value) => {
                onClose()
                onConfirm(getDeviceDateTime(value).date)
            }}
            onDismiss={onClose}
        />
    )
}
