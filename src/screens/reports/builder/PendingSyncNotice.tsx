import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Notice } from '../../../components/Notice'
import { isAwaitingScan, type Photo } from '../../../domain/photo'

interface PendingSyncNoticeProps {
    readonly photos: readonly Photo[]
}

export function PendingSyncNotice({
    photos,
}: PendingSyncNoticeProps): ReactNode {
    const { t } = useTranslation()
    const count = photos.filter(isAwaitingScan).length

    if (count === 0) {
        return null
    }
    return (
        <View style={styles.notice}>
            <Notice
                icon="cloud-sync-outline"
                text={t('reportBuilder.pendingSync', { count })}
                action={{
                    label: t('gallery.scan'),
                    onPress: () => {
                        router.navigate('/sync-scan')
                    },
                }}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    notice: { paddingVertical: 4 },
})
