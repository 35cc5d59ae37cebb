import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Notice } from '../../../components/Notice'
import { useAnnouncement } from '../../../components/useAnnouncement'
import { MIN_CAPTURE_STORAGE_BYTES } from '../../../domain/limits'
import { formatByteCount } from '../../../i18n/formatByteCount'
import type { CaptureFailure } from '../useShutter'

interface CaptureFailureNoticeProps {
    readonly failure: CaptureFailure
    readonly onDismiss: () => void
}

/** Stays over the preview until it is dismissed. A snackbar would cover the shutter and could be missed. */
export function CaptureFailureNotice({
    failure,
    onDismiss,
}: CaptureFailureNoticeProps): ReactNode {
    const { t } = useTranslation()
    const message = t(`camera.${failure}`, {
        size: formatByteCount(MIN_CAPTURE_STORAGE_BYTES, t),
    })
    useAnnouncement(message)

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
