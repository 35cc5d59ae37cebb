import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { EmptyState, LoadingState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { useDependencies } from '../../context/DependenciesContext'
import {
    verifyPhotoHash,
    type HashVerification,
} from '../../workflows/integrity/verifyPhotoHash'
import { VerificationResult } from './VerificationResult'

type VerificationState =
    | { readonly status: 'idle' | 'checking' | 'failed' }
    | {
          readonly status: 'done'
          readonly fileName: string
          readonly verification: HashVerification
      }

export function VerifyPhotoScreen(): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const [state, setState] = useState<VerificationState>({ status: 'idle' })

    const verifyPickedFile = async (): Promise<void> => {
        const file = await dependencies.photoPicker.pickFile()
        if (!file) {
            return
        }
        setState({ status: 'checking' })
        const verification = await verifyPhotoHash(dependencies, file.uri)
        setState({ status: 'done', fileName: file.name, verification })
        AccessibilityInfo.announceForAccessibility(
            t(
                verification.match
                    ? 'verifyPhoto.matchTitle'
                    : 'verifyPhoto.noMatchTitle',
            ),
        )
    }

    const handleError = (error: unknown): void => {
        dependencies.logger.logError(error)
        setState({ status: 'failed' })
    }

    return (
        <Screen
            header={<ScreenHeader title={t('navigation.verifyPhoto')} />}
            footer={
                <ActionButton
                    icon="file-search-outline"
                    label={t(
                        state.status === 'done'
                            ? 'verifyPhoto.chooseAnother'
                            : 'verifyPhoto.choose',
                    )}
                    disabled={state.status === 'checking'}
                    onPress={() => {
                        verifyPickedFile().catch(handleError)
                    }}
                />
            }
        >
            {state.status === 'idle' && (
                <EmptyState
                    icon="shield-check-outline"
                    title={t('verifyPhoto.introTitle')}
                    message={t('verifyPhoto.introMessage')}
                />
            )}
            {state.status === 'checking' && <LoadingState />}
            {state.status === 'failed' && (
                <EmptyState
                    icon="file-alert-outline"
                    title={t('verifyPhoto.failedTitle')}
                    message={t('verifyPhoto.failedMessage')}
                />
            )}
            {state.status === 'done' && (
                <VerificationResult
                    fileName={state.fileName}
                    verification={state.verification}
                />
            )}
        </Screen>
    )
}
