import type { ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Portal } from 'react-native-paper'
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from 'react-native-safe-area-context'
import { AppThemeProvider } from './context/AppThemeProvider'
import { DependenciesContext } from './context/DependenciesContext'
import { SnackbarProvider } from './context/SnackbarProvider'
import { StartupLoader } from './screens/startup/StartupLoader'
import { StampRenderHost } from './stamp/StampRenderHost'
import type { Dependencies } from './workflows/dependencies'

interface AppProvidersProps {
    readonly dependencies: Dependencies
    readonly children: ReactNode
}

export function AppProviders({
    dependencies,
    children,
}: AppProvidersProps): ReactNode {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <DependenciesContext value={dependencies}>
                    <I18nextProvider i18n={dependencies.i18n}>
                        <AppThemeProvider>
                            <SnackbarProvider>
                                {/* Dialogs and sheets render in this host, so that they can show a snackbar. */}
                                <Portal.Host>
                                    <StartupLoader>
                                        <StampRenderHost />
                                        {children}
                                    </StartupLoader>
                                </Portal.Host>
                            </SnackbarProvider>
                        </AppThemeProvider>
                    </I18nextProvider>
                </DependenciesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    )
}
