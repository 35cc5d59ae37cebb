import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useSettings, useSettingsUpdater } from '../../context/useSettings'
import { getTemplate, type Template } from '../../domain/templates'
import { useAppTheme } from '../../theme/theme'
import { PREVIEW_RADIUS, TemplatePreview } from './TemplatePreview'

/** The space around a preview, which holds the selection outline. */
export const TILE_PADDING = 6
const OUTLINE_WIDTH = 3

interface TemplateTileProps {
    readonly template: Template
    readonly width: number
}

export function TemplateTile({
    template,
    width,
}: TemplateTileProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const updateSettings = useSettingsUpdater()
    const isSelected = getTemplate(useSettings().templateId) === template
    const name = t(`templateNames.${template.id}`)

    return (
        <TouchableRipple
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            borderless
            style={[styles.tile, { width }]}
            onPress={() => {
                updateSettings({ templateId: template.id })
            }}
        >
            <View>
                <View
                    style={[
                        styles.outline,
                        isSelected && { borderColor: colors.primary },
                    ]}
                >
                    <TemplatePreview
                        template={template}
                        width={width - 2 * TILE_PADDING}
                    />
                </View>
                <View style={styles.caption}>
                    {isSelected && (
                        <Icon
                            source="check-circle"
                            size={18}
                            color={colors.primary}
                        />
                    )}
                    <Text
                        variant={isSelected ? 'titleSmall' : 'labelLarge'}
                        style={styles.name}
                    >
                        {name}
                    </Text>
                </View>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    tile: { borderRadius: PREVIEW_RADIUS + TILE_PADDING },
    outline: {
        padding: TILE_PADDING - OUTLINE_WIDTH,
        borderWidth: OUTLINE_WIDTH,
        borderColor: 'transparent',
        borderRadius: PREVIEW_RADIUS + TILE_PADDING,
    },
    caption: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: TILE_PADDING,
        paddingTop: 2,
        paddingBottom: 10,
    },
    name: { flexShrink: 1 },
})
