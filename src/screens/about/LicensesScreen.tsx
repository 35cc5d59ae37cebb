import { lazy, Suspense, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { LoadingState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'

/** Imported lazily to keep the license texts off the start-up path. */
const LicenseList = lazy(async () => ({
    default: (await import('./LicenseList')).LicenseList,
}))

export function LicensesScreen(): ReactNode {
    const { t } = useTranslation()

    return (
        <Screen header={<ScreenHeader title={t('navigation.licenses')} />}>
            <Suspense fallback={<LoadingState />}>
                <LicenseList />
            </Suspense>
        </Screen>
    )
}
