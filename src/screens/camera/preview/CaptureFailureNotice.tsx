import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { Notice } from '../../../components/Notice'

interface CaptureFailureNoticeProps {
    readonly message: string
    readonly onDismiss: () => void
}

/** Stays over the preview until it is dismissed. A snackbar would cover the shutter and could be missed. */
export function CaptureFailureNotice({
    message,
    onDismiss,
}: CaptureFailureNoticeProps): ReactNode {
    const { t } = useTranslation()

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message)
    }, [message])

    return (
        <View style={styles.container}>
            <Notice
                tone="error"
                icon="alert-circle-outline"
                text={message}
                action={{ label: t('common.ok'), onPress: onDismiss }}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    container: { position: 'absolute', top: 8, start: 8, end: 8 },
})
