import BottomSheet, {
    BottomSheetBackdrop,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SCREEN_MARGIN, useAppTheme } from '../theme/theme'
import { ModalPortal } from './ModalPortal'
import { useBackHandler } from './useBackHandler'

interface AppBottomSheetProps {
    readonly title?: string
    /** Adds the screen margins and a gap for content other than rows. */
    readonly isPadded?: boolean
    /** Called for a downward swipe, the backdrop and Android's back button. */
    readonly onDismiss: () => void
    readonly children: ReactNode
}

function Backdrop(props: Readonly<BottomSheetBackdropProps>): ReactNode {
    const { t } = useTranslation()

    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            accessibilityLabel={t('common.close')}
            accessibilityHint=""
        />
    )
}

function DragHandle(): ReactNode {
    const { colors } = useAppTheme()

    return <View style={[styles.handle, { backgroundColor: colors.outline }]} />
}

/** A modal sheet that is open while mounted, fits its content and stays above the keyboard. */
export function AppBottomSheet({
    title,
    isPadded,
    onDismiss,
    children,
}: AppBottomSheetProps): ReactNode {
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()
    useBackHandler(true, onDismiss)

    // The sheet avoids only the keyboard of its own fields.
    useEffect(() => {
        Keyboard.dismiss()
    }, [])

    return (
        <ModalPortal>
            <View
                role="dialog"
                aria-modal
                style={StyleSheet.absoluteFill}
                onAccessibilityEscape={onDismiss}
            >
                <BottomSheet
                    accessible={false}
                    accessibilityRole={null}
                    accessibilityLabel={null}
                    enablePanDownToClose
                    keyboardBlurBehavior="restore"
                    topInset={insets.top + SCREEN_MARGIN}
                    backdropComponent={Backdrop}
                    backgroundComponent={null}
                    handleComponent={DragHandle}
                    style={[
                        styles.sheet,
                        { backgroundColor: colors.surfaceContainer },
                    ]}
                    onClose={onDismiss}
                >
                    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                        {title !== undefined && (
                            <Text
                                role="heading"
                                variant="titleLarge"
                                style={styles.title}
                            >
                                {title}
                            </Text>
                        )}
                        <View
                            style={[
                                isPadded && styles.padded,
                                {
                                    paddingBottom:
                                        insets.bottom + SCREEN_MARGIN,
                                },
                            ]}
                        >
                            {children}
                        </View>
                    </BottomSheetScrollView>
                </BottomSheet>
            </View>
        </ModalPortal>
    )
}

const styles = StyleSheet.create({
    sheet: { borderTopStartRadius: 28, borderTopEndRadius: 28 },
    handle: {
        alignSelf: 'center',
        width: 32,
        height: 4,
        borderRadius: 2,
        marginVertical: 12,
    },
    title: {
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: 12,
        writingDirection: 'auto',
    },
    padded: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
})
