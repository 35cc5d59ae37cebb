import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { MonospaceText } from '../../components/MonospaceText'
import { Section } from '../../components/Section'
import { useDependencies } from '../../context/DependenciesContext'
import type { Settings } from '../../domain/settings'
import { previewNextFilePath } from '../../workflows/capture/previewNextFilePath'

interface NextFilePathProps {
    readonly settings: Settings
}

export function NextFilePath({ settings }: NextFilePathProps): ReactNode {
    return (
        <MonospaceText>
            {previewNextFilePath(useDependencies(), settings)}
        </MonospaceText>
    )
}

export function NextFilePathSection({
    settings,
}: NextFilePathProps): ReactNode {
    const { t } = useTranslation()

    return (
        <Section
            isPadded
            title={t('settings.nextFilePath')}
            footnote={t('settings.newPhotosOnly')}
        >
            <Text variant="bodyMedium" aria-live="polite">
                <NextFilePath settings={settings} />
            </Text>
        </Section>
    )
}
