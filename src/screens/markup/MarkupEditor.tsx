import { usePreventRemove } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { ActionButton } from '../../components/ActionButton'
import { DiscardChangesDialog } from '../../components/ConfirmDialog'
import { navigateBack } from '../../components/navigateBack'
import { Screen } from '../../components/Screen'
import { TextInputDialog } from '../../components/TextInputDialog'
import { useDisclosure } from '../../components/useDisclosure'
import { useDependencies } from '../../context/DependenciesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useErrorReporter } from '../../context/useErrorReporter'
import {
    MAX_MARKUP_TEXT_GRAPHEMES,
    type MarkupShape,
    type TextShape,
} from '../../domain/markup'
import type { Photo, PixelSize } from '../../domain/photo'
import { StampOverlay } from '../../stamp/StampOverlay'
import { SCREEN_MARGIN, useAppTheme } from '../../theme/theme'
import { saveMarkup } from '../../workflows/library/saveMarkup'
import { ColorPicker } from './ColorPicker'
import { MarkupCanvas } from './MarkupCanvas'
import { MarkupHeader } from './MarkupHeader'
import { ShapeControls } from './ShapeControls'
import { ToolPicker } from './ToolPicker'
import { useMarkupEditor } from './useMarkupEditor'

interface MarkupEditorProps {
    readonly photo: Photo
    readonly originalPath: string
    readonly initialShapes: MarkupShape[]
}

export function MarkupEditor({
    photo,
    originalPath,
    initialShapes,
}: MarkupEditorProps): ReactNode {
    const { t, i18n } = useTranslation()
    const { colors } = useAppTheme()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const showSnackbar = useSnackbar()
    const editor = useMarkupEditor(initialShapes)
    const discardDialog = useDisclosure()
    const [status, setStatus] = useState<'editing' | 'saving' | 'closing'>(
        'editing',
    )
    const [canvasSize, setCanvasSize] = useState<PixelSize | null>(null)
    const [textEdit, setTextEdit] = useState<{
        index: number
        shape: TextShape
    } | null>(null)

    const disablePrevention = usePreventRemove(
        editor.hasChanges && status !== 'closing',
        () => {
            if (status === 'editing') {
                discardDialog.onOpen()
            }
        },
    )

    function closeEditor(): void {
        setStatus('closing')
        discardDialog.onClose()
        disablePrevention()
        navigateBack()
    }

    function saveChanges(): void {
        setStatus('saving')
        saveMarkup(dependencies, photo.id, { shapes: editor.shapes }).then(
            () => {
                showSnackbar({ text: t('markup.saved') })
                closeEditor()
            },
            (error: unknown) => {
                setStatus('editing')
                reportError(error)
            },
        )
    }

    function editText(index: number, shape: TextShape): void {
        setTextEdit({ index, shape })
    }

    return (
        <Screen
            header={<MarkupHeader editor={editor} />}
            footer={
                <>
                    <ToolPicker
                        selectedTool={editor.tool}
                        onSelect={editor.selectTool}
                    />
                    <ActionButton
                        icon="check"
                        label={t('common.save')}
                        disabled={!editor.hasChanges}
                        isBusy={status === 'saving'}
                        onPress={saveChanges}
                    />
                </>
            }
        >
            <View
                testID="markup-viewport"
                style={[styles.viewport, status !== 'editing' && styles.inert]}
                onLayout={({ nativeEvent: { layout } }) => {
                    const scale = Math.min(
                        layout.width / photo.width,
                        layout.height / photo.height,
                    )
                    setCanvasSize(
                        scale > 0
                            ? {
                                  width: photo.width * scale,
                                  height: photo.height * scale,
                              }
                            : null,
                    )
                }}
            >
                {canvasSize && (
                    <MarkupCanvas
                        editor={editor}
                        imageUri={dependencies.fileSystem.getUri(originalPath)}
                        size={canvasSize}
                        onEditText={editText}
                    >
                        <View
                            aria-hidden
                            style={[StyleSheet.absoluteFill, styles.stamp]}
                        >
                            <StampOverlay
                                {...canvasSize}
                                snapshot={photo}
                                t={i18n.getFixedT(photo.stampSettings.language)}
                            />
                        </View>
                    </MarkupCanvas>
                )}
            </View>
            <View style={styles.controls}>
                <Text
                    variant="bodySmall"
                    maxFontSizeMultiplier={1.5}
                    style={[styles.hint, { color: colors.onSurfaceVariant }]}
                >
                    {t(`markup.hints.${editor.tool}`)}
                </Text>
                {editor.tool === 'select' ? (
                    <ShapeControls
                        editor={editor}
                        photoSize={photo}
                        onEditText={editText}
                    />
                ) : (
                    <ColorPicker
                        selectedColor={editor.color}
                        onSelect={editor.selectColor}
                    />
                )}
            </View>
            {textEdit && (
                <TextInputDialog
                    title={
                        textEdit.shape.text === ''
                            ? t('markup.addText')
                            : t('markup.editText')
                    }
                    label={t('markup.tools.text')}
                    initialText={textEdit.shape.text}
                    maxGraphemeCount={MAX_MARKUP_TEXT_GRAPHEMES}
                    validateText={(text) =>
                        text === '' ? t('markup.textRequired') : null
                    }
                    onSave={(text) => {
                        editor.putShape(textEdit.index, {
                            ...textEdit.shape,
                            text,
                        })
                        return Promise.resolve()
                    }}
                    onClose={() => {
                        setTextEdit(null)
                    }}
                />
            )}
            {discardDialog.isOpen && (
                <DiscardChangesDialog
                    onConfirm={closeEditor}
                    onCancel={discardDialog.onClose}
                />
            )}
        </Screen>
    )
}

const styles = StyleSheet.create({
    viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    inert: { pointerEvents: 'none' },
    // Translucent, so that a shape which the stamp will cover can still be found.
    stamp: { opacity: 0.65 },
    controls: { paddingTop: 8, paddingBottom: 4 },
    hint: { paddingHorizontal: SCREEN_MARGIN, textAlign: 'center' },
})
