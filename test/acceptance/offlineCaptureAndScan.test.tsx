import { act, screen } from '@testing-library/react-native'
import { pressButton, takePhoto } from '../actions/userActions'
import { createFakeServices } from '../fakes/createFakeServices'
import { advanceTime, renderApp } from '../harness/renderApp'

async function captureOffline() {
    const services = createFakeServices()
    services.networkMonitor.stateStore.setState({ isOnline: false })
    const app = await renderApp({ services })
    await takePhoto(app.user, 'Pump 3')
    await pressButton(app.user, 'Open gallery')
    return app
}

async function captureOfflineAndScanNextDay() {
    const { user, services, capturedStamps } = await captureOffline()
    jest.setSystemTime(new Date('2027-01-09T09:15:00Z'))
    await act(() => {
        services.networkMonitor.stateStore.setState({ isOnline: true })
    })
    await pressButton(user, 'Scan')
    await pressButton(user, 'Scan 1 photo')
    await advanceTime()
    return capturedStamps
}

describe('offline capture and scan', () => {
    it('marks the one photo in the gallery as Pending sync', async () => {
        await captureOffline()

        expect(screen.getByTestId('photo-tile')).toHaveAccessibleName(
            /Pump 3 · Pending sync$/,
        )
    })

    it('stamps the coordinates and the note while offline', async () => {
        const { capturedStamps } = await captureOffline()

        expect(capturedStamps[0]?.text).toContain('51.500700, -0.124600')
        expect(capturedStamps[0]?.text).toContain('Pump 3')
    })

    it('adds the map and the address in the scan', async () => {
        const stamps = await captureOfflineAndScanNextDay()

        expect(
            stamps.map(({ text, imageUris }) => ({
                hasAddress: text.includes('Bridge Street'),
                hasMap: imageUris.some((uri) => uri.includes('/maps/')),
            })),
        ).toEqual([
            { hasAddress: false, hasMap: false },
            { hasAddress: true, hasMap: true },
        ])
    })

    it('keeps the capture time and the note in the scan', async () => {
        const [, scannedStamp] = await captureOfflineAndScanNextDay()

        expect(scannedStamp?.text).toMatch(/8 Jan 2027.*14:32.*Pump 3/s)
    })
})
