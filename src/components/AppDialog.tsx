import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native'
import { Modal, Text } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { ModalPortal } from './ModalPortal'

interface AppDialogProps {
    readonly title: string
    readonly message?: string
    /** `ActionButton`s in `text` or `destructive` mode. */
    readonly actions: ReactNode
    /** Called for the backdrop and Android's back button. Omit it to disable both. */
    readonly onDismiss?: () => void
    readonly children?: ReactNode
}

/** A dialog that is open while mounted and stays above the keyboard. Paper's `Dialog` labels its backdrop in English. */
export function AppDialog({
    title,
    message,
    actions,
    onDismiss,
    children,
}: AppDialogProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()

    return (
        <ModalPortal>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <View style={styles.fill}>
                    <Modal
                        visible
                        dismissable={onDismiss !== undefined}
                        dismissableBackButton={onDismiss !== undefined}
                        overlayAccessibilityLabel={t('common.dismissDialog')}
                        contentContainerStyle={[
                            styles.dialog,
                            { backgroundColor: colors.surfaceContainerHigh },
                        ]}
                        onDismiss={onDismiss}
                    >
                        <View role="dialog" style={styles.body}>
                            <ScrollView
                                keyboardShouldPersistTaps="handled"
                                contentContainerStyle={styles.content}
                            >
                                <Text
                                    role="heading"
                                    variant="titleLarge"
                                    style={styles.text}
                                >
                                    {title}
                                </Text>
                                {message !== undefined && (
                                    <Text
                                        variant="bodyMedium"
                                        style={[
                                            styles.text,
                                            { color: colors.onSurfaceVariant },
                                        ]}
                                    >
                                        {message}
                                    </Text>
                                )}
                                {children}
                            </ScrollView>
                            <View style={styles.actions}>{actions}</View>
                        </View>
                    </Modal>
                </View>
            </KeyboardAvoidingView>
        </ModalPortal>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    // On iOS, Paper applies maxHeight to an inner view, so less than 100% would clip the content.
    dialog: { maxHeight: '100%', flexShrink: 1, margin: 24, borderRadius: 28 },
    body: { flexShrink: 1, marginTop: 24 },
    content: { gap: 16, paddingHorizontal: 24 },
    text: { writingDirection: 'auto' },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        padding: 12,
    },
})
