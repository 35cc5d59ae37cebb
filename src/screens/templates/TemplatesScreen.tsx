import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { useLiveReadings } from '../../context/useLiveReadings'
import { TEMPLATES } from '../../domain/templates'
import { SCREEN_MARGIN } from '../../theme/theme'
import { PreviewSnapshotProvider } from './PreviewSnapshotProvider'
import { ResetLayoutAction } from './ResetLayoutAction'
import { StampOptions } from './StampOptions'
import { TemplateTile, TILE_PADDING } from './TemplateTile'

const MIN_COLUMN_COUNT = 2
const PREFERRED_TILE_WIDTH = 220
const LIST_PADDING = SCREEN_MARGIN - TILE_PADDING

export function TemplatesScreen(): ReactNode {
    const { t } = useTranslation()
    const listWidth = useWindowDimensions().width - 2 * LIST_PADDING
    const columnCount = Math.max(
        MIN_COLUMN_COUNT,
        Math.floor(listWidth / PREFERRED_TILE_WIDTH),
    )
    useLiveReadings()

    return (
        <Screen
            header={
                <ScreenHeader title={t('navigation.templates')}>
                    <ResetLayoutAction />
                </ScreenHeader>
            }
        >
            <PreviewSnapshotProvider>
                <FlashList
                    testID="template-grid"
                    data={TEMPLATES}
                    numColumns={columnCount}
                    keyExtractor={(template) => template.id}
                    ListHeaderComponent={StampOptions}
                    ListHeaderComponentStyle={styles.options}
                    contentContainerStyle={styles.content}
                    renderItem={({ item }) => (
                        <TemplateTile
                            template={item}
                            width={Math.floor(listWidth / columnCount)}
                        />
                    )}
                />
            </PreviewSnapshotProvider>
        </Screen>
    )
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: LIST_PADDING, paddingBottom: 24 },
    options: {
        paddingHorizontal: TILE_PADDING,
        paddingTop: 4,
        paddingBottom: 10,
    },
})
