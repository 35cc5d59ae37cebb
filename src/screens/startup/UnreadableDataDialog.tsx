import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { AppDialog } from '../../components/AppDialog'
import { useDependencies } from '../../context/DependenciesContext'

export function UnreadableDataDialog(): ReactNode {
    const { t } = useTranslation()
    const { unreadableDataStore } = useDependencies()
    const hasUnreadableData = useStore(
        unreadableDataStore,
        ({ keys }) => keys.length > 0,
    )

    function acknowledgeKeys(): void {
        unreadableDataStore.setState({ keys: [] })
    }

    if (!hasUnreadableData) {
        return null
    }

    return (
        <AppDialog
            title={t('startup.unreadableTitle')}
            message={t('startup.unreadableMessage')}
            actions={
                <ActionButton
                    mode="text"
                    label={t('common.ok')}
                    onPress={acknowledgeKeys}
                />
            }
        />
    )
}
