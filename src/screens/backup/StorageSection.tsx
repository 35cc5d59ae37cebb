import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Section } from '../../components/Section'
import { useDependencies } from '../../context/DependenciesContext'
import { usePhotoLibrary } from '../../context/usePhotos'
import { selectStorageUsage } from '../../domain/storageUsage'
import { joinParts } from '../../domain/text'
import { formatByteCount } from '../../i18n/formatByteCount'
import { useAppTheme } from '../../theme/theme'
import { RemoveOriginalsRow } from './RemoveOriginalsRow'

/** Reads the free space once, on mount. */
function FreeSpaceText(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const [availableBytes] = useState(
        useDependencies().fileSystem.getAvailableBytes,
    )

    return (
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
            {availableBytes !== null &&
                t('backup.freeSpace', {
                    size: formatByteCount(availableBytes, t),
                })}
        </Text>
    )
}

export function StorageSection(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const usage = usePhotoLibrary(selectStorageUsage)
    const parts = [
        {
            label: t('backup.stampedPhotos'),
            byteCount: usage.stampedByteCount,
            color: colors.primary,
        },
        {
            label: t('backup.originals'),
            byteCount: usage.originalByteCount,
            color: colors.tertiary,
        },
        {
            label: t('navigation.recycleBin'),
            byteCount: usage.deletedByteCount,
            color: colors.outline,
        },
    ].filter(({ byteCount }) => byteCount > 0)

    return (
        <Section title={t('backup.storageSection')}>
            <View accessible style={styles.summary}>
                <View>
                    <Text variant="titleMedium">
                        {t('backup.usedSpace', {
                            size: formatByteCount(usage.totalByteCount, t),
                        })}
                    </Text>
                    <FreeSpaceText key={usage.totalByteCount} />
                </View>
                <View
                    style={[
                        styles.bar,
                        { backgroundColor: colors.surfaceContainerHighest },
                    ]}
                >
                    {parts.map(({ label, byteCount, color }) => (
                        <View
                            key={label}
                            style={{
                                flex: byteCount / usage.totalByteCount,
                                backgroundColor: color,
                            }}
                        />
                    ))}
                </View>
                <View style={styles.legend}>
                    {parts.map(({ label, byteCount, color }) => (
                        <View key={label} style={styles.legendItem}>
                            <View
                                style={[
                                    styles.swatch,
                                    { backgroundColor: color },
                                ]}
                            />
                            <Text variant="bodySmall">
                                {joinParts([
                                    label,
                                    formatByteCount(byteCount, t),
                                ])}
                            </Text>
                        </View>
                    ))}
                </View>
            </View>
            <RemoveOriginalsRow />
        </Section>
    )
}

const styles = StyleSheet.create({
    summary: { gap: 12, padding: 16, paddingBottom: 4 },
    bar: {
        flexDirection: 'row',
        gap: 2,
        height: 12,
        borderRadius: 6,
        overflow: 'hidden',
    },
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: 16,
        rowGap: 4,
    },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    swatch: { width: 10, height: 10, borderRadius: 5 },
})
