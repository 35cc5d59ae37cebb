import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
import { useFonts } from 'expo-font'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { CameraSection } from '../panel/CameraSection'
import { LocationSection } from '../panel/LocationSection'
import { PermissionsSection } from '../panel/PermissionsSection'
import { ProvidersSection } from '../panel/ProvidersSection'
import { RemindersSection } from '../panel/RemindersSection'
import { SimulatorLayout } from '../panel/SimulatorLayout'
import { StorageSection } from '../panel/StorageSection'
import type { DevControls } from '../simulator/devControls'
import { BrowserApp } from './BrowserApp'
import { APP_STARTED_EVENT, APP_WINDOW_NAME } from './windowApi'

/** Loads the app in an iframe, so that its window has the size of a phone. */
function FramedApp(): ReactNode {
    const frameRef = useRef<HTMLIFrameElement>(null)
    const [controls, setControls] = useState<DevControls | null>(null)
    // The panel is outside the iframe, in which the app loads its fonts.
    useFonts({ MaterialDesignIcons: iconFont })

    useEffect(() => {
        function connectToApp(): void {
            const appWindow = frameRef.current?.contentWindow
            setControls(appWindow?.trigpoint ?? null)
            appWindow?.addEventListener('pagehide', () => {
                setControls(null)
            })
        }
        window.addEventListener(APP_STARTED_EVENT, connectToApp)
        return () => {
            window.removeEventListener(APP_STARTED_EVENT, connectToApp)
        }
    }, [])

    const panel = controls && (
        <>
            <CameraSection controls={controls} />
            <StorageSection controls={controls} />
            <LocationSection controls={controls} />
            <ProvidersSection controls={controls} />
            <PermissionsSection controls={controls} />
            <RemindersSection controls={controls} />
        </>
    )

    return (
        <SimulatorLayout panel={panel}>
            <iframe
                ref={frameRef}
                title="Trigpoint"
                name={APP_WINDOW_NAME}
                src={window.location.href}
                style={{ flex: 1, minHeight: 0, border: 0 }}
            />
        </SimulatorLayout>
    )
}

export function BrowserRoot(): ReactNode {
    return window.name === APP_WINDOW_NAME ? <BrowserApp /> : <FramedApp />
}
