import { FlashList } from '@shopify/flash-list'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { AppDialog } from '../../components/AppDialog'
import { NavigationRow } from '../../components/ListRow'
import { Footnote } from '../../components/Section'
import { joinParts } from '../../domain/text'
import licenses from './licenses.json'

type LicensedPackage = (typeof licenses.packages)[number]

export function LicenseList(): ReactNode {
    const { t } = useTranslation()
    const [selectedPackage, setSelectedPackage] =
        useState<LicensedPackage | null>(null)

    function closeDialog(): void {
        setSelectedPackage(null)
    }

    return (
        <>
            <FlashList
                data={licenses.packages}
                keyExtractor={({ name, version }) => `${name}@${version}`}
                ListHeaderComponent={
                    <Footnote>{t('about.licensesIntro')}</Footnote>
                }
                ListHeaderComponentStyle={styles.header}
                renderItem={({ item }) => (
                    <NavigationRow
                        title={item.name}
                        description={joinParts([item.version, item.license])}
                        onPress={() => {
                            setSelectedPackage(item)
                        }}
                    />
                )}
            />
            {selectedPackage && (
                <AppDialog
                    title={selectedPackage.name}
                    message={licenses.texts[selectedPackage.textIndex]}
                    actions={
                        <ActionButton
                            mode="text"
                            label={t('common.close')}
                            onPress={closeDialog}
                        />
                    }
                    onDismiss={closeDialog}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: 12, paddingBottom: 8 },
})
