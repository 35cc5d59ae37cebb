import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TextInput, type TextInputProps } from 'react-native-paper'
import { countGraphemes, exceedsGraphemeLimit } from '../domain/text'
import { useAppTheme } from '../theme/theme'
import { useAnnouncement } from './useAnnouncement'

interface TextFieldProps extends Readonly<
    Omit<
        TextInputProps,
        'error' | 'label' | 'render' | 'theme' | 'ref' | 'onFocus' | 'onBlur'
    >
> {
    readonly label: string
    readonly value: string
    /** Shows a counter, and an error beyond the limit. The text is never cut, so the caller must refuse to save it. */
    readonly maxGraphemeCount?: number
    readonly helperText?: string
    readonly errorText?: string | null
    /** The surface behind the field, whose color the floating label takes. */
    readonly surface?: 'screen' | 'sheet' | 'dialog'
}

export function TextField({
    label,
    value,
    maxGraphemeCount,
    helperText,
    errorText,
    surface = 'screen',
    style,
    contentStyle,
    onChangeText,
    ...inputProps
}: TextFieldProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()

    const [isFocused, setIsFocused] = useState(false)
    // Inside a Portal, `value` arrives one render after the keystroke. Passing that stale text to the
    // native input would move the cursor and break IME composition, so the input reads local state.
    const [inputText, setInputText] = useState(value)
    const [previousValue, setPreviousValue] = useState(value)
    if (value !== previousValue) {
        setPreviousValue(value)
        setInputText(value)
    }

    const hasLimit = maxGraphemeCount !== undefined
    const isTooLong = hasLimit && exceedsGraphemeLimit(value, maxGraphemeCount)
    const error = isTooLong
        ? t('common.textTooLong', { limit: maxGraphemeCount })
        : errorText
    useAnnouncement(error)
    const supportingText = error ?? helperText
    const color = error ? colors.error : colors.onSurfaceVariant
    const backgroundColor = {
        screen: colors.background,
        sheet: colors.surfaceContainer,
        dialog: colors.surfaceContainerHigh,
    }[surface]

    return (
        <View>
            {/* Paper's own label clips the vowel signs of Indic scripts and enlarged text. */}
            <Text
                aria-hidden
                variant="labelMedium"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.5}
                style={[
                    styles.label,
                    {
                        backgroundColor,
                        color: isFocused && !error ? colors.primary : color,
                    },
                ]}
            >
                {label}
            </Text>
            <TextInput
                {...inputProps}
                mode="outlined"
                accessibilityLabel={label}
                value={inputText}
                onChangeText={(text) => {
                    setInputText(text)
                    onChangeText?.(text)
                }}
                onFocus={() => {
                    setIsFocused(true)
                }}
                onBlur={() => {
                    setIsFocused(false)
                }}
                error={Boolean(error)}
                contentStyle={[
                    inputProps.multiline && styles.multiline,
                    contentStyle,
                ]}
                outlineStyle={styles.outline}
                style={[{ backgroundColor }, style]}
                render={
                    surface === 'sheet'
                        ? (props) => <BottomSheetTextInput {...props} />
                        : undefined
                }
            />
            {(hasLimit || supportingText !== undefined) && (
                <View style={styles.supportingRow}>
                    <Text
                        variant="bodySmall"

                        style={[styles.supportingText, { color }]}
                    >
                        {supportingText}
                    </Text>
                    {hasLimit && (
                        <Text variant="bodySmall" style={{ color }}>
                            {`${countGraphemes(value)}/${maxGraphemeCount}`}
                        </Text>
                    )}
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    label: {
        zIndex: 1,
        alignSelf: 'flex-start',
        maxWidth: '90%',
        marginTop: -8,
        marginStart: 12,
        paddingHorizontal: 4,
        pointerEvents: 'none',
        transform: [{ translateY: '50%' }],
    },
    outline: { borderRadius: 8 },
    // A margin, unlike padding, keeps scrolled text clear of the floating label.
    multiline: { paddingTop: 0, paddingBottom: 0, marginVertical: 14 },
    supportingRow: {
        flexDirection: 'row',
        gap: 16,
        paddingHorizontal: 4,
        paddingTop: 4,
    },
    supportingText: { flex: 1 },
})
