import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { HeaderAction } from '../HeaderAction'
import { ScreenHeader } from '../ScreenHeader'

interface SelectionHeaderProps {
    readonly selectedCount: number
    readonly onClose: () => void
    /** Trailing `HeaderAction`s. */
    readonly children?: ReactNode
}

export function SelectionHeader({
    selectedCount,
    onClose,
    children,
}: SelectionHeaderProps): ReactNode {
    const { t } = useTranslation()

    return (
        <ScreenHeader
            isContextual
            title={
                selectedCount === 0
                    ? t('photoGrid.select')
                    : t('photoGrid.selectedCount', { count: selectedCount })
            }
            leading={
                <HeaderAction
                    icon="close"
                    label={t('photoGrid.endSelection')}
                    onPress={onClose}
                />
            }
        >
            {children}
        </ScreenHeader>
    )
}
