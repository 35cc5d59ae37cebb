import { loadAsync as loadFonts } from 'expo-font'
import { useEffect, useState, type ReactNode } from 'react'
import { useDependencies } from '../../context/DependenciesContext'
import { FONT_ASSETS } from '../../theme/fonts'
import { loadAppState } from '../../workflows/startup'
import { ErrorScreen } from './ErrorScreen'

interface StartupLoaderProps {
    readonly children: ReactNode
}

/** Renders `children` once fonts and stored state have loaded. Until then the native splash screen stays visible. */
export function StartupLoader({ children }: StartupLoaderProps): ReactNode {
    const dependencies = useDependencies()
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
        'loading',
    )

    useEffect(() => {
        if (status !== 'loading') {
            return
        }
        Promise.all([loadFonts(FONT_ASSETS), loadAppState(dependencies)]).then(
            () => {
                setStatus('loaded')
            },
            (error: unknown) => {
                dependencies.logger.logError(error)
                setStatus('failed')
            },
        )
    }, [dependencies, status])

    return (
        <>
            {status === 'loaded' && children}
            {status === 'failed' && (
                <ErrorScreen
                    onRetry={() => {
                        setStatus('loading')
                    }}
                />
            )}
        </>
    )
}
