import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { HeaderAction } from '../../../components/HeaderAction'
import { useBackHandler } from '../../../components/useBackHandler'
import { cameraStyles, MAX_CONTROL_FONT_SCALE } from '../cameraStyles'
import type { StampEditor } from './useStampEditor'

interface StampEditorHeaderProps {
    readonly editor: StampEditor
}

export function StampEditorHeader({
    editor,
}: StampEditorHeaderProps): ReactNode {
    const { t } = useTranslation()

    function closeEditor(): void {
        editor.setIsEditing(false)
    }

    useBackHandler(true, closeEditor)

    return (
        <View style={cameraStyles.toolbar}>
            <HeaderAction
                icon="restore"
                label={t('stampLayout.reset')}
                onPress={() => {
                    editor.saveLayout(null)
                }}
            />
            <Text
                variant="titleSmall"
                numberOfLines={2}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.hint}
            >
                {t(
                    editor.isMovable
                        ? 'stampLayout.moveHint'
                        : 'stampLayout.resizeHint',
                )}
            </Text>
            <HeaderAction
                icon="check"
                label={t('common.done')}
                onPress={closeEditor}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    hint: { flex: 1, maxHeight: '100%', textAlign: 'center' },
})
