import { min } from 'date-fns/min'
import { parseISO } from 'date-fns/parseISO'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDependencies } from '../../context/DependenciesContext'
import { useCurrentDate } from '../../context/useCurrentDate'
import { useStampSettings } from '../../context/useSettings'
import {
    formatDate,
    formatTime,
    getDeviceDateTime,
} from '../../domain/dateTime'
import {
    combineDateAndTime,
    getPresetTime,
    REMINDER_PRESETS,
    type ReminderTime,
} from '../../domain/reminderTime'
import { SCREEN_MARGIN } from '../../theme/theme'
import { NavigationRow } from '../ListRow'
import { ChipGroup, ToggleChip } from '../ToggleChip'

interface ReminderTimeFieldsProps {
    readonly value: ReminderTime
    readonly disabled: boolean
    readonly onChange: (value: ReminderTime) => void
}

export function ReminderTimeFields({
    value,
    disabled,
    onChange,
}: ReminderTimeFieldsProps): ReactNode {
    const { t } = useTranslation()
    const { DateTimePicker } = useDependencies()
    const locale = useStampSettings()
    const startOfToday = parseISO(useCurrentDate())
    const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null)
    const { fireAt } = value
    const { date, time } = getDeviceDateTime(fireAt)

    return (
        <>
            <View style={styles.presets}>
                <ChipGroup>
                    {REMINDER_PRESETS.map((preset) => (
                        <ToggleChip
                            key={preset}
                            label={t(`reminderPresets.${preset}`)}
                            isSelected={preset === value.preset && !disabled}
                            disabled={disabled}
                            onPress={() => {
                                onChange(getPresetTime(preset, new Date()))
                            }}
                        />
                    ))}
                </ChipGroup>
            </View>
            <NavigationRow
                icon="calendar-outline"
                title={t('fields.date')}
                description={formatDate(
                    date,
                    locale.language,
                    'longWithWeekday',
                )}
                disabled={disabled}
                onPress={() => {
                    setPickerMode('date')
                }}
            />
            <NavigationRow
                icon="clock-outline"
                title={t('fields.time')}
                description={formatTime(time, locale, 'minutes')}
                disabled={disabled}
                onPress={() => {
                    setPickerMode('time')
                }}
            />
            {pickerMode !== null && (
                <DateTimePicker
                    mode={pickerMode}
                    value={fireAt}
                    minimumDate={
                        pickerMode === 'date'
                            ? min([startOfToday, fireAt])
                            : undefined
                    }
                    onConfirm={(picked) => {
                        setPickerMode(null)
                        onChange(
                            pickerMode === 'date'
                                ? combineDateAndTime(picked, fireAt)
                                : combineDateAndTime(fireAt, picked),
                        )
                    }}
                    onDismiss={() => {
                        setPickerMode(null)
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    presets: {
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: 4,
        paddingBottom: 8,
    },
})
