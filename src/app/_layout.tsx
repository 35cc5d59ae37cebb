import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { RootNavigator } from '../screens/navigation/RootNavigator'
import { ErrorScreen } from '../screens/startup/ErrorScreen'

export function ErrorBoundary({
    retry,
}: Readonly<ErrorBoundaryProps>): ReactNode {
    return (
        <ErrorScreen
            onRetry={() => {
                void retry()
            }}
        />
    )
}

export default function RootLayout(): ReactNode {
    return <RootNavigator />
}
