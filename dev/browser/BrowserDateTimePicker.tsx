import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../src/components/ActionButton'
import type { DateTimePickerProps } from '../../src/services/dateTimePicker'
import { useAppTheme } from '../../src/theme/theme'

const DATE_FORMAT = 'yyyy-MM-dd'
const INPUT_LABELS = { date: 'Select date', time: 'Select time' }

/** A modal `dialog` element, which covers sheets and Paper dialogs as a system picker does. */
export function BrowserDateTimePicker({
    mode,
    value,
    minimumDate,
    onConfirm,
    onDismiss,
}: DateTimePickerProps): ReactNode {
    const { colors, dark } = useAppTheme()
    const dialogRef = useRef<HTMLDialogElement>(null)
    const inputRef = useRef<HTMLInputElement>(null)
    const [texts, setTexts] = useState({
        date: format(value, DATE_FORMAT),
        time: format(value, 'HH:mm'),
    })

    useEffect(() => {
        dialogRef.current?.showModal()
    }, [])

    function confirmValue(): void {
        if (inputRef.current?.reportValidity()) {
            onConfirm(parseISO(`${texts.date}T${texts.time}`))
        }
    }

    return (
        <dialog
            ref={dialogRef}
            onCancel={onDismiss}
            style={{
                padding: 24,
                border: 0,
                borderRadius: 28,
                boxShadow: `0 0 0 100vmax ${colors.backdrop}`,
                background: colors.surfaceContainerHigh,
                colorScheme: dark ? 'dark' : 'light',
            }}
        >
            <input
                ref={inputRef}
                required
                type={mode}
                aria-label={INPUT_LABELS[mode]}
                min={minimumDate && format(minimumDate, DATE_FORMAT)}
                value={texts[mode]}
                onChange={({ target }) => {
                    setTexts({ ...texts, [mode]: target.value })
                }}
                style={{
                    width: 220,
                    padding: 12,
                    font: '22px Inter_400Regular',
                }}
            />
            <View style={styles.actions}>
                <ActionButton mode="text" label="Cancel" onPress={onDismiss} />
                <ActionButton mode="text" label="OK" onPress={confirmValue} />
            </View>
        </dialog>
    )
}

const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        justifyContent: 'flex-end',
        marginTop: 16,
    },
})
