import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useDisclosure } from '../../../components/useDisclosure'
import { useLanguage } from '../../../context/useLanguage'
import { formatDate } from '../../../domain/dateTime'
import { joinParts } from '../../../domain/text'
import { useAppTheme } from '../../../theme/theme'
import { CalendarDatePicker } from './CalendarDatePicker'

interface DateFieldProps {
    readonly label: string
    /** `YYYY-MM-DD` */
    readonly date: string
    readonly hasError: boolean
    readonly onChange: (date: string) => void
}

export function DateField({
    label,
    date,
    hasError,
    onChange,
}: DateFieldProps): ReactNode {
    const { colors } = useAppTheme()
    const dateText = formatDate(date, useLanguage(), 'medium')
    const picker = useDisclosure()
    const color = hasError ? colors.error : colors.onSurfaceVariant

    return (
        <View style={styles.field}>
            <TouchableRipple
                borderless
                role="button"
                aria-label={joinParts([label, dateText])}
                style={[
                    styles.outline,
                    { borderColor: hasError ? colors.error : colors.outline },
                ]}
                onPress={picker.onOpen}
            >
                <View style={styles.content}>
                    <View style={styles.text}>
                        <Text variant="labelMedium" style={{ color }}>
                            {label}
                        </Text>
                        <Text variant="bodyLarge">{dateText}</Text>
                    </View>
                    <Icon source="calendar-outline" size={22} color={color} />
                </View>
            </TouchableRipple>
            {picker.isOpen && (
                <CalendarDatePicker
                    initialDate={date}
                    onConfirm={onChange}
                    onClose={picker.onClose}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    field: { flex: 1 },
    outline: { flexGrow: 1, borderRadius: 8, borderWidth: 1 },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingStart: 16,
        paddingEnd: 10,
        paddingVertical: 8,
    },
    text: { flex: 1 },
})
