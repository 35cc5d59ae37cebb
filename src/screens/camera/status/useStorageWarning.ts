import { useEffect, useState } from 'react'
import { useDependencies } from '../../../context/DependenciesContext'
import { useIsScreenActive } from '../../../context/useIsScreenActive'
import {
    LOW_STORAGE_BYTES,
    MIN_CAPTURE_STORAGE_BYTES,
} from '../../../domain/limits'
import { startPolling } from '../../../workflows/timers'

const STORAGE_POLL_INTERVAL_MS = 5000

/** Most severe first. */
const STORAGE_WARNINGS = [
    { name: 'storageFull', thresholdBytes: MIN_CAPTURE_STORAGE_BYTES },
    { name: 'storageLow', thresholdBytes: LOW_STORAGE_BYTES },
] as const

export type StorageWarning = (typeof STORAGE_WARNINGS)[number]

export function useStorageWarning(): StorageWarning | undefined {
    const { fileSystem } = useDependencies()
    const isActive = useIsScreenActive()
    const [warning, setWarning] = useState<StorageWarning>()

    useEffect(() => {
        if (!isActive) {
            return undefined
        }
        return startPolling(() => {
            const availableBytes = fileSystem.getAvailableBytes() ?? Infinity
            setWarning(
                STORAGE_WARNINGS.find(
                    ({ thresholdBytes }) => availableBytes < thresholdBytes,
                ),
            )
        }, STORAGE_POLL_INTERVAL_MS)
    }, [fileSystem, isActive])

    return warning
}
