import NativeDateTimePicker, {
    DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { Button, Dialog, Portal } from 'react-native-paper'
import { getDeviceHourCycle } from '../../i18n/deviceLocale'
import { MIN_TOUCH_SIZE, useAppTheme } from '../../theme/theme'
import type { DateTimePickerProps } from '../dateTimePicker'

/** Uses the imperative API, because the component resets the open dialog whenever a callback prop changes. */
function AndroidPicker({
    mode,
    value,
    minimumDate,
    onConfirm,
    onDismiss,
}: DateTimePickerProps): ReactNode {
    const openDialog = useEffectEvent(() => {
        DateTimePickerAndroid.open({
            mode,
            value,
            minimumDate,
            is24Hour: getDeviceHourCycle() === 'h23',
            onValueChange: (_event, selectedValue) => {
                onConfirm(selectedValue)
            },
            onDismiss,
            onError: onDismiss,
        })
    })

    useEffect(() => {
        openDialog()
        return () => {
            void DateTimePickerAndroid.dismiss(mode)
        }
    }, [mode])

    return null
}

/** iOS provides only the control, which reports every intermediate value. */
function IosPicker({
    mode,
    value,
    minimumDate,
    onConfirm,
    onDismiss,
}: DateTimePickerProps): ReactNode {
    const { t, i18n } = useTranslation()
    const { colors, dark } = useAppTheme()
    const [selectedValue, setSelectedValue] = useState(value)

    useEffect(() => {
        Keyboard.dismiss()
    }, [])

    return (
        <Portal>
            <Dialog visible style={styles.dialog} onDismiss={onDismiss}>
                <NativeDateTimePicker
                    mode={mode}
                    display={mode === 'date' ? 'inline' : 'spinner'}
                    // A locale would override the device's 12/24-hour setting in the time control.
                    locale={mode === 'date' ? i18n.language : undefined}
                    value={selectedValue}
                    minimumDate={minimumDate}
                    accentColor={colors.primary}
                    themeVariant={dark ? 'dark' : 'light'}
                    style={styles.picker}
                    onValueChange={(_event, nextValue) => {
                        setSelectedValue(nextValue)
                    }}
                />
                <Dialog.Actions>
                    <Button contentStyle={styles.button} onPress={onDismiss}>
                        {t('common.cancel')}
                    </Button>
                    <Button
                        contentStyle={styles.button}
                        onPress={() => {
                            onConfirm(selectedValue)
                        }}
                    >
                        {t('common.ok')}
                    </Button>
                </Dialog.Actions>
            </Dialog>
        </Portal>
    )
}

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactNode {
    return Platform.OS === 'android' ? (
        <AndroidPicker {...props} />
    ) : (
        <IosPicker {...props} />
    )
}

const styles = StyleSheet.create({
    dialog: { marginHorizontal: 16 },
    picker: { alignSelf: 'center' },
    button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
})
