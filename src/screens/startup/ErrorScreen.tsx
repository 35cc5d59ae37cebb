import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'

interface ErrorScreenProps {
    readonly onRetry: () => void
}

export function ErrorScreen({ onRetry }: ErrorScreenProps): ReactNode {
    const { t } = useTranslation()

    useEffect(() => {
        hideSplashScreen()
    }, [])

    return (
        <Screen header={null}>
            <EmptyState
                icon="alert-circle-outline"
                title={t('startup.errorTitle')}
                message={t('startup.errorMessage')}
            >
                <ActionButton
                    icon="refresh"
                    label={t('common.retry')}
                    onPress={onRetry}
                />
            </EmptyState>
        </Screen>
    )
}
