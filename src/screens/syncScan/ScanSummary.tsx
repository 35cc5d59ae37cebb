import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useStore } from 'zustand'
import { ProgressIndicator } from '../../components/ProgressIndicator'
import { Section } from '../../components/Section'
import { useDependencies } from '../../context/DependenciesContext'
import { useSyncProviders } from '../../context/useSyncProviders'
import { useAppTheme } from '../../theme/theme'

function ScanProgress(): ReactNode {
    const { t } = useTranslation()
    const { doneCount, failedCount, totalCount } = useStore(
        useDependencies().syncScanStore,
    )
    const providers = useSyncProviders()

    return (
        <ProgressIndicator
            label={t(`syncScan.${providers}.running`)}
            progress={{ completedCount: doneCount + failedCount, totalCount }}
        />
    )
}

interface ScanSummaryProps {
    readonly pendingCount: number
    readonly failedCount: number
}

export function ScanSummary({
    pendingCount,
    failedCount,
}: ScanSummaryProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { status, doneCount } = useStore(useDependencies().syncScanStore)
    const providers = useSyncProviders()
    const secondaryText = { color: colors.onSurfaceVariant }
    const counters = [
        {
            label: t('syncScan.waiting'),
            total: pendingCount,
            color: colors.onSurface,
        },
        { label: t('syncScan.done'), total: doneCount, color: colors.primary },
        {
            label: t('syncScan.failed'),
            total: failedCount,
            color: colors.error,
        },
    ]

    return (
        <Section isPadded>
            <View style={styles.counters}>
                {counters.map(({ label, total, color }) => (
                    <View key={label} accessible style={styles.counter}>
                        <Text
                            variant="bodySmall"
                            style={[styles.centered, secondaryText]}
                        >
                            {label}
                        </Text>
                        <Text
                            variant="headlineMedium"
                            maxFontSizeMultiplier={1.3}
                            style={total > 0 ? { color } : secondaryText}
                        >
                            {total}
                        </Text>
                    </View>
                ))}
            </View>
            {status === 'running' ? (
                <ScanProgress />
            ) : (
                <Text
                    variant="bodySmall"
                    style={[styles.centered, secondaryText]}
                >
                    {t(`syncScan.${providers}.pending`)}
                </Text>
            )}
        </Section>
    )
}

const styles = StyleSheet.create({
    counters: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    counter: {
        flexGrow: 1,
        minWidth: '30%',
        maxWidth: '100%',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    centered: { maxWidth: '100%', textAlign: 'center' },
})
