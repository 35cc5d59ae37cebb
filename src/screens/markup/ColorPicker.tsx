import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'
import { MARKUP_COLORS, type MarkupColor } from '../../domain/markup'
import { MARKUP_PALETTE } from '../../theme/markupColors'
import { MIN_TOUCH_SIZE, useAppTheme } from '../../theme/theme'

interface ColorPickerProps {
    readonly selectedColor: MarkupColor
    readonly onSelect: (color: MarkupColor) => void
}

export function ColorPicker({
    selectedColor,
    onSelect,
}: ColorPickerProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()

    return (
        <View
            role="radiogroup"
            aria-label={t('markup.color')}
            style={styles.row}
        >
            {MARKUP_COLORS.map((colorName) => {
                const { color, onColor } = MARKUP_PALETTE[colorName]
                const isSelected = colorName === selectedColor
                return (
                    <TouchableRipple
                        key={colorName}
                        borderless
                        role="radio"
                        aria-label={t(`markup.colors.${colorName}`)}
                        aria-checked={isSelected}
                        style={styles.touchTarget}
                        onPress={() => {
                            onSelect(colorName)
                        }}
                    >
                        <View
                            style={[
                                styles.swatch,
                                {
                                    backgroundColor: color,
                                    borderColor: isSelected
                                        ? colors.onSurface
                                        : colors.outline,
                                },
                                isSelected && styles.selected,
                            ]}
                        >
                            {isSelected && (
                                <Icon
                                    source="check-bold"
                                    size={18}
                                    color={onColor}
                                />
                            )}
                        </View>
                    </TouchableRipple>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center', gap: 4 },
    touchTarget: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        borderRadius: MIN_TOUCH_SIZE / 2,
    },
    swatch: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        margin: 9,
        borderRadius: MIN_TOUCH_SIZE / 2,
        borderWidth: 1,
    },
    selected: { margin: 5, borderWidth: 2 },
})
