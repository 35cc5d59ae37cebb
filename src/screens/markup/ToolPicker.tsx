import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'
import { IconLabel } from '../../components/IconLabel'
import type { IconName } from '../../components/iconName'
import { CARD_RADIUS, useAppTheme } from '../../theme/theme'
import { MARKUP_TOOLS, type MarkupTool } from './useMarkupEditor'

export const TOOL_ICONS: Record<MarkupTool, IconName> = {
    arrow: 'arrow-top-right',
    circle: 'circle-outline',
    freehand: 'draw',
    text: 'format-text',
    select: 'cursor-move',
}

interface ToolPickerProps {
    readonly selectedTool: MarkupTool
    readonly onSelect: (tool: MarkupTool) => void
}

export function ToolPicker({
    selectedTool,
    onSelect,
}: ToolPickerProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()

    return (
        <View
            role="radiogroup"
            aria-label={t('markup.tool')}
            style={styles.row}
        >
            {MARKUP_TOOLS.map((tool) => {
                const isSelected = tool === selectedTool
                const color = isSelected
                    ? colors.onSecondaryContainer
                    : colors.onSurfaceVariant
                const backgroundColor = isSelected
                    ? colors.secondaryContainer
                    : colors.surfaceContainer
                return (
                    <TouchableRipple
                        key={tool}
                        borderless
                        role="radio"
                        aria-label={t(`markup.tools.${tool}`)}
                        aria-checked={isSelected}
                        style={styles.tool}
                        onPress={() => {
                            onSelect(tool)
                        }}
                    >
                        <View style={styles.content}>
                            <View
                                style={[styles.indicator, { backgroundColor }]}
                            >
                                <Icon
                                    source={TOOL_ICONS[tool]}
                                    size={24}
                                    color={color}
                                />
                            </View>
                            <IconLabel color={color}>
                                {t(`markup.tools.${tool}`)}
                            </IconLabel>
                        </View>
                    </TouchableRipple>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    tool: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: 56,
        borderRadius: CARD_RADIUS / 2,
    },
    content: { alignItems: 'center', gap: 2, paddingBottom: 2 },
    indicator: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: 16 },
})
