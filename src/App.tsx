import { ExpoRoot } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { AppProviders } from './AppProviders'
import type { Services } from './services/services'
import { createDependencies } from './workflows/dependencies'

const routes = require.context('./app')

interface AppProps {
    /** Read once, on mount. */
    readonly services: Services
    /** Rendered beside the router, inside the app's providers. */
    readonly children?: ReactNode
}

export function App({ services, children }: AppProps): ReactNode {
    const [dependencies] = useState(() => createDependencies(services))

    return (
        <AppProviders dependencies={dependencies}>
            <ExpoRoot context={routes} />
            {children}
        </AppProviders>
    )
}
