import { screen } from '@testing-library/react-native'
import { ar } from '../../src/i18n/locales/ar'
import { pressButton } from '../actions/userActions'
import { advanceTime, renderApp } from '../harness/renderApp'

/** Chooses Arabic in the settings, then starts the app again, as the reload does. */
async function openCameraInArabic() {
    const { user, services, unmountApp } = await renderApp({
        route: '/settings/language',
        settings: { templateId: 'site_board', dynamicNoteOn: false },
    })
    await user.press(screen.getByRole('radio', { name: 'العربية' }))
    await advanceTime()
    await unmountApp()
    return renderApp({ services })
}

async function captureArabicStamp() {
    const { user, capturedStamps } = await openCameraInArabic()
    await pressButton(user, ar.camera.takePhoto)
    await advanceTime()
    return capturedStamps[0]
}

it('shows the camera in Arabic', async () => {
    await openCameraInArabic()

    expect(screen.getByRole('button', { name: 'الإعدادات' })).toBeOnTheScreen()
})

it('switches the interface to right-to-left with one reload', async () => {
    const { services } = await openCameraInArabic()

    expect(services.layoutDirectionManager.state).toMatchObject({
        direction: 'rtl',
        reloadCount: 1,
    })
})

it('stamps the template labels in Arabic', async () => {
    expect((await captureArabicStamp())?.text).toContain('الارتفاع')
})

it('lays the stamp out right-to-left', async () => {
    expect(JSON.stringify((await captureArabicStamp())?.tree)).toContain(
        '"direction":"rtl"',
    )
})

it('stamps coordinates in ASCII digits inside a left-to-right isolate', async () => {
    expect(JSON.stringify((await captureArabicStamp())?.tree)).toMatch(
        /\u206651\.500700,\s-0\.124600/,
    )
})
