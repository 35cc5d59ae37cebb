import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ActionButton } from '../../components/ActionButton'
import { AppLogo } from '../../components/AppLogo'
import { ListRow } from '../../components/ListRow'
import { navigateBack } from '../../components/navigateBack'
import { Screen, ScreenScrollView } from '../../components/Screen'
import { Section } from '../../components/Section'
import { ToggleChip } from '../../components/ToggleChip'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { useLanguage } from '../../context/useLanguage'
import { LANGUAGE_ENDONYMS } from '../../domain/languages'
import { SCREEN_MARGIN, useAppTheme } from '../../theme/theme'
import {
    completeOnboarding,
    ONBOARDING_PERMISSION_NAMES,
} from '../../workflows/settings/permissions'
import { PermissionRow } from './PermissionRow'

export function PermissionsScreen(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()
    const language = useLanguage()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const [isCompleting, setIsCompleting] = useState(false)

    function handleContinue(): void {
        setIsCompleting(true)
        completeOnboarding(dependencies).then(
            navigateBack,
            (error: unknown) => {
                reportError(error)
                setIsCompleting(false)
            },
        )
    }

    return (
        <Screen
            header={
                <View style={[styles.header, { marginTop: insets.top }]}>
                    <ToggleChip
                        icon="translate"
                        label={LANGUAGE_ENDONYMS[language]}
                        onPress={() => {
                            router.push('/settings/language')
                        }}
                    />
                </View>
            }
            footer={
                <ActionButton
                    label={t('permissions.continue')}
                    isBusy={isCompleting}
                    onPress={handleContinue}
                />
            }
        >
            <ScreenScrollView>
                <View style={styles.introduction}>
                    <AppLogo size={64} />
                    <Text
                        role="heading"
                        variant="headlineMedium"
                        maxFontSizeMultiplier={1.3}
                        style={styles.title}
                    >
                        {t('permissions.title')}
                    </Text>
                    <Text
                        variant="bodyLarge"
                        style={{ color: colors.onSurfaceVariant }}
                    >
                        {t('permissions.subtitle')}
                    </Text>
                </View>
                {ONBOARDING_PERMISSION_NAMES.map((name) => (
                    <PermissionRow key={name} name={name} />
                ))}
                <Section>
                    <ListRow
                        icon="image-outline"
                        title={t('permissions.photoLibrary.title')}
                        description={t('permissions.photoLibrary.purpose')}
                    />
                </Section>
            </ScreenScrollView>
        </Screen>
    )
}

const styles = StyleSheet.create({
    header: {
        alignItems: 'flex-end',
        paddingHorizontal: SCREEN_MARGIN,
        paddingVertical: 8,
    },
    introduction: { gap: 6, paddingHorizontal: 8, paddingBottom: 8 },
    title: { marginTop: 10 },
})
