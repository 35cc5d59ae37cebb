import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow, NavigationRow } from '../../components/ListRow'
import { MonospaceText } from '../../components/MonospaceText'
import { Section } from '../../components/Section'
import { useLeftToRightIsolation } from '../../context/useLeftToRightIsolation'
import type { Photo } from '../../domain/photo'
import { getTemplate } from '../../domain/templates'
import { joinParts } from '../../domain/text'
import { formatByteCount } from '../../i18n/formatByteCount'

interface FileSectionProps {
    readonly photo: Photo
    readonly hasOriginal: boolean
    readonly onViewOriginal: () => void
}

export function FileSection({
    photo,
    hasOriginal,
    onViewOriginal,
}: FileSectionProps): ReactNode {
    const { t } = useTranslation()
    const isolateText = useLeftToRightIsolation()
    const originalRow = hasOriginal ? (
        <NavigationRow
            icon="image-outline"
            title={t('photoDetail.viewOriginal')}
            description={joinParts([
                t('photoDetail.originalKept'),
                formatByteCount(photo.originalByteCount, t),
            ])}
            onPress={onViewOriginal}
        />
    ) : (
        <ListRow
            icon="image-off-outline"
            title={t('photoDetail.originalNotKept')}
            description={t('photoDetail.stampFinal')}
        />
    )

    return (
        <Section>
            <ListRow
                icon="folder-outline"
                title={isolateText(photo.directoryName)}
                description={t('photoDetail.directory')}
            />
            <ListRow
                icon="file-image-outline"
                title={<MonospaceText>{`${photo.fileName}.jpg`}</MonospaceText>}
                description={joinParts([
                    t('photoDetail.fileName'),
                    photo.stampedByteCount > 0 &&
                        formatByteCount(photo.stampedByteCount, t),
                ])}
            />
            {photo.source === 'camera' && (
                <>
                    <ListRow
                        icon="view-dashboard-outline"
                        title={t(
                            `templateNames.${getTemplate(photo.templateId).id}`,
                        )}
                        description={t('photoDetail.template')}
                    />
                    {originalRow}
                </>
            )}
        </Section>
    )
}
