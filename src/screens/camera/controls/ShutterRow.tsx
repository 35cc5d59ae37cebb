import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { HeaderAction } from '../../../components/HeaderAction'
import { useDisclosure } from '../../../components/useDisclosure'
import { useDependencies } from '../../../context/DependenciesContext'
import {
    MIN_TOUCH_SIZE,
    SCREEN_MARGIN,
    useAppTheme,
} from '../../../theme/theme'
import { NotePickerBottomSheet } from '../notes/NotePickerBottomSheet'
import type { CameraOptions } from '../useCameraOptions'
import { GalleryButton } from './GalleryButton'
import { LabeledAction } from './LabeledAction'
import { ShutterButton } from './ShutterButton'

interface ShutterRowProps {
    readonly cameraOptions: CameraOptions
    readonly isCameraReady: boolean
    readonly isSaving: boolean
    readonly onShutterPress: () => void
}

export function ShutterRow({
    cameraOptions,
    isCameraReady,
    isSaving,
    onShutterPress,
}: ShutterRowProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const notePicker = useDisclosure()
    const hasSelectedNote = useStore(
        useDependencies().noteStore,
        ({ selectedNoteId }) => selectedNoteId !== null,
    )

    return (
        <View style={styles.row}>
            <GalleryButton isSaving={isSaving} />
            <LabeledAction
                icon="view-dashboard-outline"
                label={t('camera.template')}
                onPress={() => {
                    router.push('/templates')
                }}
            />
            <ShutterButton disabled={!isCameraReady} onPress={onShutterPress} />
            <LabeledAction
                icon={hasSelectedNote ? 'note-text' : 'note-text-outline'}
                label={t('notes.label')}
                isSelected={hasSelectedNote}
                onPress={notePicker.onOpen}
            />
            <View
                style={[
                    styles.flip,
                    { backgroundColor: colors.surfaceContainerHigh },
                ]}
            >
                <HeaderAction
                    icon="camera-flip-outline"
                    label={t(
                        cameraOptions.facing === 'back'
                            ? 'camera.useFrontCamera'
                            : 'camera.useBackCamera',
                    )}
                    // Switching cameras would cancel a capture in progress.
                    disabled={isSaving}
                    onPress={cameraOptions.toggleFacing}
                />
            </View>
            {notePicker.isOpen && (
                <NotePickerBottomSheet onClose={notePicker.onClose} />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: 6,
    },
    flip: { borderRadius: MIN_TOUCH_SIZE / 2 },
})
