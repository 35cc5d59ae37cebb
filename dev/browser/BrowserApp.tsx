import { ExpoRoot } from 'expo-router'
import type { ReactNode } from 'react'
import type { StoreApi } from 'zustand'
import { AppProviders } from '../../src/AppProviders'
import {
    getTextDirection,
    type Language,
    type TextDirection,
} from '../../src/domain/languages'
import {
    createDependencies,
    type Dependencies,
} from '../../src/workflows/dependencies'
import { ContactSheet } from '../contactSheet/ContactSheet'
import { applySimulator } from '../simulator/applySimulator'
import { createDevControls } from '../simulator/devControls'
import { seedStorage } from '../simulator/launchOptions'
import { loadSimulator } from '../simulator/loadSimulator'
import { updateSimulator } from '../simulator/simulator'
import { useAsyncValue } from '../useAsyncValue'
import { createBrowserServices } from './createBrowserServices'
import { DirectionProvider } from './layoutDirection'
import { createBrowserRoutes } from './routes'
import { APP_STARTED_EVENT } from './windowApi'

interface BrowserSession {
    readonly dependencies: Dependencies
    readonly directionStore: StoreApi<TextDirection>
    readonly content: ReactNode
}

async function startSession(): Promise<BrowserSession> {
    const launchOptions = window.trigpointLaunchOptions
    const simulator = await loadSimulator()
    updateSimulator(simulator, launchOptions?.simulator ?? {})

    const browserServices = await createBrowserServices(simulator)
    const services = applySimulator(browserServices, simulator)
    if (launchOptions) {
        await seedStorage(services, launchOptions)
    }

    const dependencies = createDependencies(services)
    const { directionStore, setDirection } =
        browserServices.layoutDirectionManager
    // Paper reads the direction when the new language re-renders it, so the direction must change first.
    dependencies.i18n.on('languageChanging', (language: Language) => {
        setDirection(getTextDirection(language))
    })

    window.trigpoint = createDevControls(dependencies, simulator)
    window.parent.dispatchEvent(new Event(APP_STARTED_EVENT))

    return {
        dependencies,
        directionStore,
        content: new URLSearchParams(window.location.search).has(
            'contactSheet',
        ) ? (
            <ContactSheet />
        ) : (
            <ExpoRoot context={createBrowserRoutes(directionStore)} />
        ),
    }
}

export function BrowserApp(): ReactNode {
    const session = useAsyncValue(startSession)

    return (
        session && (
            <DirectionProvider directionStore={session.directionStore}>
                <AppProviders dependencies={session.dependencies}>
                    {session.content}
                    <div hidden data-testid="app-loaded" />
                </AppProviders>
            </DirectionProvider>
        )
    )
}
