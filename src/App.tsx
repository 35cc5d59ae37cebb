import { ExpoRoot } from 'expo-router'
import type { ReactNode } from 'react'
import { AppProviders } from './AppProviders'
import { memoizeByIdentity } from './domain/memoize'
import type { Services } from './services/services'
import { createDependencies } from './workflows/dependencies'

const routes = require.context('./app')

// Android remounts the app when it recreates the activity. A second set of stores would overwrite
// the records of a workflow that is still running on the first.
const getDependencies = memoizeByIdentity(createDependencies)

interface AppProps {
    /** Must keep its identity across renders. */
    readonly services: Services
    /** Rendered beside the router, inside the app's providers. */
    readonly children?: ReactNode
}

export function App({ services, children }: AppProps): ReactNode {
    const dependencies = getDependencies(services)

    return (
        <AppProviders dependencies={dependencies}>
            <ExpoRoot context={routes} />
            {children}
        </AppProviders>
    )
}
