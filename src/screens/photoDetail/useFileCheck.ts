import { useEffect, useState } from 'react'
import { useDependencies } from '../../context/DependenciesContext'
import { useForegroundEffect } from '../../context/useForegroundEffect'
import type { Photo } from '../../domain/photo'
import {
    checkPhotoFile,
    type FileCheckStatus,
} from '../../workflows/integrity/checkPhotoFile'

export type FileCheckState = FileCheckStatus | 'checking' | 'failed'

/** Checks the stamped file on mount, for each new version, and when the app returns to the foreground. */
export function useFileCheck({ id, renderedRevision }: Photo): FileCheckState {
    const dependencies = useDependencies()
    const [foregroundCount, setForegroundCount] = useState(0)
    const [result, setResult] = useState<{
        key: string
        state: FileCheckState
    }>()
    const key = `${id}:${renderedRevision}:${foregroundCount}`

    useForegroundEffect(() => {
        setForegroundCount((count) => count + 1)
    })

    useEffect(() => {
        let isCurrent = true
        const storeState = (state: FileCheckState): void => {
            if (isCurrent) {
                setResult({ key, state })
            }
        }
        checkPhotoFile(dependencies, id).then(storeState, (error: unknown) => {
            dependencies.logger.logError(error)
            storeState('failed')
        })
        return () => {
            isCurrent = false
        }
    }, [dependencies, id, key])

    return result?.key === key ? result.state : 'checking'
}
