import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { useStore } from 'zustand'
import { ActionButton } from '../../../components/ActionButton'
import { NavigationRow } from '../../../components/ListRow'
import { navigateBack } from '../../../components/navigateBack'
import { Screen, ScreenScrollView } from '../../../components/Screen'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { Section } from '../../../components/Section'
import { SegmentedControl } from '../../../components/SegmentedControl'
import { SwitchRow } from '../../../components/SwitchRow'
import { TextField } from '../../../components/TextField'
import { useDependencies } from '../../../context/DependenciesContext'
import { MAX_SUMMARY_GRAPHEMES } from '../../../domain/limits'
import { BLOCKS_PER_PAGE_OPTIONS, PAPER_SIZES } from '../../../domain/report'
import { joinParts } from '../../../domain/text'
import { useDraftUpdater } from '../useReportDraft'
import { ActiveDraftGuard, type DraftProps } from './ActiveDraftGuard'

function ReportOptionsForm({ draft }: DraftProps): ReactNode {
    const { t } = useTranslation()
    const updateDraft = useDraftUpdater()
    const company = useStore(useDependencies().companyStore)
    const companySummary = joinParts([
        company.companyName,
        company.authorName,
        company.logoPath && t('company.logo'),
    ])

    return (
        <Screen
            header={<ScreenHeader title={t('reportOptions.title')} />}
            footer={
                <ActionButton label={t('common.done')} onPress={navigateBack} />
            }
        >
            <ScreenScrollView>
                <TextField
                    multiline
                    label={t('reportOptions.summary')}
                    helperText={t('reportOptions.summaryHint')}
                    value={draft.summary}
                    maxGraphemeCount={MAX_SUMMARY_GRAPHEMES}
                    style={styles.summary}
                    onChangeText={(summary) => {
                        updateDraft({ summary })
                    }}
                />
                <Section isPadded title={t('reportOptions.pages')}>
                    <Text variant="bodyLarge">
                        {t('reportOptions.photosPerPage')}
                    </Text>
                    <SegmentedControl
                        accessibilityLabel={t('reportOptions.photosPerPage')}
                        values={BLOCKS_PER_PAGE_OPTIONS}
                        selectedValue={draft.blocksPerPage}
                        getLabel={String}
                        onSelect={(blocksPerPage) => {
                            updateDraft({ blocksPerPage })
                        }}
                    />
                    <Text variant="bodyLarge">
                        {t('reportOptions.paperSize')}
                    </Text>
                    <SegmentedControl
                        accessibilityLabel={t('reportOptions.paperSize')}
                        values={PAPER_SIZES}
                        selectedValue={draft.paperSize}
                        getLabel={(paperSize) =>
                            t(`reportOptions.paperSizes.${paperSize}`)
                        }
                        onSelect={(paperSize) => {
                            updateDraft({ paperSize })
                        }}
                    />
                </Section>
                <Section title={t('reportOptions.cover')}>
                    <NavigationRow
                        icon="domain"
                        title={t('navigation.company')}
                        description={
                            companySummary || t('reportOptions.companyEmpty')
                        }
                        onPress={() => {
                            router.navigate('/company')
                        }}
                    />
                    <SwitchRow
                        icon="signature-freehand"
                        title={t('reportOptions.signatureLine')}
                        value={draft.showSignatureLine}
                        onValueChange={(showSignatureLine) => {
                            updateDraft({ showSignatureLine })
                        }}
                    />
                </Section>
            </ScreenScrollView>
        </Screen>
    )
}

export function ReportOptionsScreen(): ReactNode {
    return <ActiveDraftGuard Content={ReportOptionsForm} />
}

const styles = StyleSheet.create({
    // A fixed height keeps the cursor above the keyboard; longer text scrolls inside the field.
    summary: { height: 120 },
})
