import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { useDependencies } from './DependenciesContext'
import { useForegroundEffect } from './useForegroundEffect'

export function useCanNotify(): boolean {
    return useStore(
        useDependencies().permissionStore,
        ({ notifications }) => notifications === 'granted',
    )
}

interface ExactAlarmPermission {
    /** `null` until the first check completes. */
    readonly isGranted: boolean | null
    readonly requestPermission: () => Promise<void>
}

export function useExactAlarmPermission(): ExactAlarmPermission {
    const { reminderScheduler, logger } = useDependencies()
    const [isGranted, setIsGranted] = useState<boolean | null>(null)

    function checkPermission(): void {
        reminderScheduler
            .canScheduleExactAlarms()
            .then(setIsGranted, logger.logError)
    }

    useEffect(checkPermission, [reminderScheduler, logger])
    useForegroundEffect(checkPermission)

    return {
        isGranted,
        requestPermission: () =>
            reminderScheduler.requestExactAlarms().then(setIsGranted),
    }
}
