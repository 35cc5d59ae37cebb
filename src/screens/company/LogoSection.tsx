import { Image } from 'expo-image'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'
import { useStore } from 'zustand'
import { ActionButton, ButtonPair } from '../../components/ActionButton'
import { Notice } from '../../components/Notice'
import { Section } from '../../components/Section'
import { SwitchRow } from '../../components/SwitchRow'
import { useBusyState } from '../../components/useBusyState'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { useSettings, useSettingsUpdater } from '../../context/useSettings'
import type { ImportFailure } from '../../domain/photoImport'
import { formatImportFailureCause } from '../../i18n/formatImportFailureCause'
import { useAppTheme } from '../../theme/theme'
import { changeCompanyLogo } from '../../workflows/reports/changeCompanyLogo'

export function LogoSection(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const dependencies = useDependencies()
    const { companyStore, fileSystem } = dependencies
    const reportError = useErrorReporter()
    const { showLogo } = useSettings()
    const updateSettings = useSettingsUpdater()
    const { logoPath } = useStore(companyStore)
    const { isBusy: isPicking, trackTask } = useBusyState()
    const [failure, setFailure] = useState<ImportFailure | null>(null)

    function pickLogo(): void {
        trackTask(changeCompanyLogo(dependencies).then(setFailure))
    }

    function removeLogo(): void {
        companyStore.updateState({ logoPath: null }).catch(reportError)
    }

    return (
        <Section title={t('company.logo')} footnote={t('company.logoFootnote')}>
            <View style={styles.content}>
                {logoPath === null ? (
                    <>
                        <View
                            aria-hidden
                            style={[
                                styles.frame,
                                styles.emptyFrame,
                                { borderColor: colors.outline },
                            ]}
                        >
                            <Icon
                                source="image-outline"
                                size={40}
                                color={colors.outline}
                            />
                        </View>
                        <ActionButton
                            mode="tonal"
                            icon="image-plus-outline"
                            label={t('company.addLogo')}
                            isBusy={isPicking}
                            onPress={pickLogo}
                        />
                    </>
                ) : (
                    <>
                        <View style={[styles.frame, styles.logoFrame]}>
                            <Image
                                accessible
                                accessibilityLabel={t('company.logo')}
                                source={{ uri: fileSystem.getUri(logoPath) }}
                                contentFit="contain"
                                style={styles.logo}
                            />
                        </View>
                        <ButtonPair
                            secondary={
                                <ActionButton
                                    mode="text"
                                    label={t('company.removeLogo')}
                                    onPress={removeLogo}
                                />
                            }
                            primary={
                                <ActionButton
                                    mode="tonal"
                                    label={t('company.changeLogo')}
                                    isBusy={isPicking}
                                    onPress={pickLogo}
                                />
                            }
                        />
                    </>
                )}
                {failure && (
                    <Notice
                        tone="error"
                        icon="alert-circle-outline"
                        title={failure.fileName}
                        text={formatImportFailureCause(failure.cause, t)}
                    />
                )}
            </View>
            {logoPath !== null && (
                <SwitchRow
                    icon="stamper"
                    title={t('company.showOnStamp')}
                    value={showLogo}
                    onValueChange={(value) => {
                        updateSettings({ showLogo: value })
                    }}
                />
            )}
        </Section>
    )
}

const styles = StyleSheet.create({
    content: { gap: 12, padding: 16, paddingBottom: 8 },
    frame: {
        height: 128,
        alignItems: 'center',
        justifyContent: 'center',
        padding: 16,
        borderRadius: 12,
    },
    emptyFrame: { borderWidth: 1, borderStyle: 'dashed' },
    // White in both color schemes, like the page of a report.
    logoFrame: { backgroundColor: 'white' },
    logo: { width: '100%', height: '100%' },
})
