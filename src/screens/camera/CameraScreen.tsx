import { useIsFocused } from 'expo-router'
import { useDrawerStatus } from 'expo-router/drawer'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { useIsCameraTabBarHidden } from '../../components/useIsCameraTabBarHidden'
import { DarkThemeProvider, useDarkTheme } from '../../context/AppThemeProvider'
import { useDependencies } from '../../context/DependenciesContext'
import { CameraBlockedView } from './CameraBlockedView'
import { CaptureView } from './CaptureView'
import { NoteBottomSheet } from './notes/NoteBottomSheet'

export function CameraScreen(): ReactNode {
    const { colors } = useDarkTheme()
    const { permissionStore, pendingNoteStore } = useDependencies()
    const insets = useSafeAreaInsets()
    const isFocused = useIsFocused()
    const isDrawerOpen = useDrawerStatus() === 'open'
    const paddingBottom = useIsCameraTabBarHidden() ? insets.bottom : 0
    const isCameraGranted = useStore(permissionStore).camera === 'granted'
    const [pendingNote] = useStore(pendingNoteStore).pendingNotes

    return (
        <DarkThemeProvider>
            {isFocused && !isDrawerOpen && <StatusBar style="light" />}
            <View
                style={[
                    styles.screen,
                    {
                        backgroundColor: colors.background,
                        paddingTop: insets.top,
                        paddingBottom,
                    },
                ]}
            >
                {isCameraGranted ? <CaptureView /> : <CameraBlockedView />}
            </View>
            {pendingNote && (
                <NoteBottomSheet
                    key={pendingNote.photo.id}
                    pendingNote={pendingNote}
                />
            )}
        </DarkThemeProvider>
    )
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
})
