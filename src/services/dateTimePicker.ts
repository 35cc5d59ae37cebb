/** A modal system picker that opens on mount and calls exactly one of its callbacks. */
export interface DateTimePickerProps {
    readonly mode: 'date' | 'time'
    /** Interpreted in the device's time zone, as is the confirmed value. */
    readonly value: Date
    readonly minimumDate?: Date
    readonly onConfirm: (value: Date) => void
    readonly onDismiss: () => void
}
