import Constants from 'expo-constants'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { AppLogo } from '../../components/AppLogo'
import { ListRow, NavigationRow } from '../../components/ListRow'
import { Screen, ScreenScrollView } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { Footnote, Section } from '../../components/Section'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { APP_NAME } from '../../domain/appName'

function MapAttributionSection(): ReactNode {
    const { t } = useTranslation()
    const reportError = useErrorReporter()
    const links = [
        { title: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
        {
            title: '© OpenStreetMap',
            url: 'https://www.openstreetmap.org/copyright',
        },
        { title: '© Maxar', url: 'https://www.maxar.com/' },
        {
            title: t('about.improveMap'),
            url: 'https://apps.mapbox.com/feedback/',
        },
    ]

    return (
        <Section title={t('about.mapsSection')}>
            {links.map(({ title, url }) => (
                <ListRow
                    key={url}
                    role="link"
                    icon="open-in-new"
                    title={title}
                    onPress={() => {
                        Linking.openURL(url).catch(reportError)
                    }}
                />
            ))}
        </Section>
    )
}

export function AboutScreen(): ReactNode {
    const { t } = useTranslation()
    const { mapImageSource } = useDependencies()

    return (
        <Screen header={<ScreenHeader title={t('about.title')} />}>
            <ScreenScrollView>
                <View style={styles.identity}>
                    <AppLogo size={72} />
                    <Text variant="headlineMedium">{APP_NAME}</Text>
                    <Footnote>
                        {t('about.version', {
                            version: Constants.expoConfig?.version,
                        })}
                    </Footnote>
                </View>
                <Section>
                    <NavigationRow
                        icon="shield-lock-outline"
                        title={t('navigation.privacy')}
                        onPress={() => {
                            router.push('/privacy')
                        }}
                    />
                    <NavigationRow
                        icon="license"
                        title={t('navigation.licenses')}
                        onPress={() => {
                            router.push('/licenses')
                        }}
                    />
                </Section>
                {mapImageSource && <MapAttributionSection />}
                <Footnote>{t('about.geoidCredit')}</Footnote>
            </ScreenScrollView>
        </Screen>
    )
}

const styles = StyleSheet.create({
    identity: { alignItems: 'center', gap: 8, paddingVertical: 20 },
})
