import { Redirect } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { EmptyState } from '../../components/EmptyState'
import { navigateBack } from '../../components/navigateBack'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { useAnnouncement } from '../../components/useAnnouncement'
import { useDependencies } from '../../context/DependenciesContext'
import { useHasAdRemovalEntitlement } from '../../context/useHasAdRemovalEntitlement'
import { SCREEN_MARGIN } from '../../theme/theme'
import {
    acquireAdRemovalEntitlement,
    type BillingResult,
} from '../../workflows/settings/adRemoval'

const NOTICE_STYLES = {
    purchased: { tone: 'success', icon: 'check-circle-outline' },
    restored: { tone: 'success', icon: 'check-circle-outline' },
    cancelled: { tone: 'neutral', icon: 'information-outline' },
    not_purchased: { tone: 'neutral', icon: 'information-outline' },
    failed: { tone: 'error', icon: 'alert-circle-outline' },
} as const

export function RemoveAdsScreen(): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const { billing, logger } = dependencies
    const hasEntitlement = useHasAdRemovalEntitlement()
    const [status, setStatus] = useState<BillingResult | 'idle' | 'pending'>(
        'idle',
    )
    const isPending = status === 'pending'
    const result = status === 'idle' || isPending ? null : status
    useAnnouncement(result && t(`ads.results.${result}`))

    function startTransaction(
        runTransaction: () => Promise<BillingResult>,
    ): void {
        setStatus('pending')
        acquireAdRemovalEntitlement(dependencies, runTransaction).then(
            setStatus,
            (error: unknown) => {
                logger.logError(error)
                setStatus('failed')
            },
        )
    }

    if (!billing) {
        return <Redirect href="/settings" />
    }

    const footer = hasEntitlement ? (
        <ActionButton label={t('common.done')} onPress={navigateBack} />
    ) : (
        <>
            <ActionButton
                label={t('ads.remove')}
                isBusy={isPending}
                onPress={() => {
                    startTransaction(billing.purchaseRemoveAds)
                }}
            />
            <ActionButton
                mode="text"
                label={t('ads.restore')}
                disabled={isPending}
                onPress={() => {
                    startTransaction(billing.restore)
                }}
            />
        </>
    )

    return (
        <Screen
            header={<ScreenHeader title={t('ads.remove')} />}
            footer={footer}
        >
            {hasEntitlement ? (
                <EmptyState
                    icon="check-decagram-outline"
                    title={t('ads.removedTitle')}
                    message={t('ads.removedMessage')}
                />
            ) : (
                <EmptyState
                    icon="star-outline"
                    title={t('ads.offerTitle')}
                    message={t('ads.offerMessage')}
                />
            )}
            {result && (
                <View style={styles.notice}>
                    <Notice
                        {...NOTICE_STYLES[result]}
                        text={t(`ads.results.${result}`)}
                    />
                </View>
            )}
        </Screen>
    )
}

const styles = StyleSheet.create({
    notice: { padding: SCREEN_MARGIN },
})
