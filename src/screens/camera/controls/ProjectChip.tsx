import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { ProjectBottomSheet } from '../../../components/ProjectBottomSheet'
import { useDisclosure } from '../../../components/useDisclosure'
import { useSettings, useSettingsUpdater } from '../../../context/useSettings'
import { useAppTheme } from '../../../theme/theme'
import { MAX_CONTROL_FONT_SCALE } from '../cameraStyles'

/** Extends the 36 dp chip to a 48 dp touch target. */
const HIT_SLOP = 6

export function ProjectChip(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { projectName } = useSettings()
    const updateSettings = useSettingsUpdater()
    const sheet = useDisclosure()
    const name = projectName ?? t('projects.none')

    return (
        <View style={styles.container}>
            <TouchableRipple
                borderless
                role="button"
                aria-label={t('camera.currentProject', { name })}
                hitSlop={HIT_SLOP}
                style={[styles.chip, { borderColor: colors.outlineVariant }]}
                onPress={sheet.onOpen}
            >
                <View style={styles.content}>
                    <Icon
                        source="folder-outline"
                        size={18}
                        color={colors.onSurface}
                    />
                    <Text
                        variant="labelLarge"
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                        style={styles.label}
                    >
                        {name}
                    </Text>
                    <Icon
                        source="menu-down"
                        size={20}
                        color={colors.onSurface}
                    />
                </View>
            </TouchableRipple>
            {sheet.isOpen && (
                <ProjectBottomSheet
                    title={t('fields.project')}
                    selectedName={projectName}
                    onSelect={(selectedName) => {
                        updateSettings({ projectName: selectedName })
                    }}
                    onClose={sheet.onClose}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'flex-start', paddingVertical: HIT_SLOP },
    chip: { maxWidth: '100%', borderWidth: 1, borderRadius: 18 },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        height: 34,
        paddingStart: 10,
        paddingEnd: 2,
    },
    label: { flexShrink: 1, marginStart: 6, writingDirection: 'auto' },
})
