import type { ReactNode } from 'react'
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native'
import { Dialog, Portal, Text } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'

interface AppDialogProps {
    readonly title: string
    readonly message?: string
    /** `ActionButton`s in `text` or `destructive` mode. */
    readonly actions: ReactNode
    /** Called for the backdrop and Android's back button. Omit it to disable both. */
    readonly onDismiss?: () => void
    readonly children?: ReactNode
}

/** A dialog that is open while mounted and stays above the keyboard. */
export function AppDialog({
    title,
    message,
    actions,
    onDismiss,
    children,
}: AppDialogProps): ReactNode {
    const { colors } = useAppTheme()

    return (
        <Portal>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <View style={styles.fill}>
                    <Dialog
                        visible
                        dismissable={onDismiss !== undefined}
                        dismissableBackButton={onDismiss !== undefined}
                        style={styles.dialog}
                        onDismiss={onDismiss}
                    >
                        <View role="dialog" style={styles.body}>
                            <ScrollView
                                keyboardShouldPersistTaps="handled"
                                contentContainerStyle={styles.content}
                            >
                                <Text role="heading" variant="titleLarge">
                                    {title}
                                </Text>
                                {message !== undefined && (
                                    <Text
                                        variant="bodyMedium"
                                        style={{
                                            color: colors.onSurfaceVariant,
                                        }}
                                    >
                                        {message}
                                    </Text>
                                )}
                                {children}
                            </ScrollView>
                            <View style={styles.actions}>{actions}</View>
                        </View>
                    </Dialog>
                </View>
            </KeyboardAvoidingView>
        </Portal>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    // On iOS, Paper applies maxHeight to an inner view, so less than 100% would clip the content.
    dialog: { maxHeight: '100%', flexShrink: 1, marginVertical: 24 },
    body: { flexShrink: 1 },
    content: { gap: 16, paddingHorizontal: 24 },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        padding: 12,
    },
})
