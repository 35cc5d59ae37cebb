import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { Screen, ScreenScrollView } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { Section } from '../../components/Section'
import { useDependencies } from '../../context/DependenciesContext'

/** Lists only the transfers that this build and platform can make. */
export function PrivacyScreen(): ReactNode {
    const { t } = useTranslation()
    const { mapImageSource, addressLookup, weatherSource, billing } =
        useDependencies()

    return (
        <Screen header={<ScreenHeader title={t('navigation.privacy')} />}>
            <ScreenScrollView>
                <Notice
                    tone="success"
                    icon="cellphone-lock"
                    title={t('privacy.localTitle')}
                    text={t('privacy.localMessage')}
                />
                <Section title={t('privacy.outgoingSection')}>
                    {mapImageSource && (
                        <ListRow
                            icon="map-outline"
                            title={t('privacy.mapTitle')}
                            description={t('privacy.mapMessage')}
                        />
                    )}
                    {(addressLookup ?? weatherSource) && (
                        <ListRow
                            icon="map-marker-outline"
                            title={t('privacy.lookupTitle')}
                            description={t('privacy.lookupMessage')}
                        />
                    )}
                    <ListRow
                        icon="share-variant-outline"
                        title={t('privacy.sharingTitle')}
                        description={t('privacy.sharingMessage')}
                    />
                    {Platform.OS === 'ios' && (
                        <ListRow
                            icon="cloud-outline"
                            title={t('privacy.icloudTitle')}
                            description={t('privacy.icloudMessage')}
                        />
                    )}
                    {billing && (
                        <ListRow
                            icon="store-outline"
                            title={t('privacy.purchaseTitle')}
                            description={t('privacy.purchaseMessage')}
                        />
                    )}
                </Section>
            </ScreenScrollView>
        </Screen>
    )
}
