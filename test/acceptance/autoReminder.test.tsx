import { act, screen } from '@testing-library/react-native'
import { getAllPhotos } from '../../src/domain/photoLibrary'
import { pressButton, takePhoto } from '../actions/userActions'
import { advanceTime, renderApp } from '../harness/renderApp'

async function takePhotoWithReminder() {
    const app = await renderApp()
    const { user } = app
    await pressButton(user, 'Settings')
    await user.press(
        screen.getByRole('switch', { name: /Remind me after each photo/ }),
    )
    await pressButton(user, /When to remind me/)
    await user.paste(screen.getByLabelText('Minutes later'), '1')
    await pressButton(user, 'Save')
    await pressButton(user, /Chime/)
    await user.press(screen.getByRole('radio', { name: 'Marimba' }))
    await pressButton(user, 'Done')
    await pressButton(user, 'Back')
    await advanceTime()
    await takePhoto(user)

    const [photo] = getAllPhotos(app.dependencies.photoStore.getState())
    if (!photo) {
        throw new Error('Expected the capture to store a photo')
    }
    return { ...app, photo, dueMs: Date.parse(photo.capturedAt) + 60_000 }
}

describe('an automatic reminder with a delay of 1 minute', () => {
    it('is delivered with the chosen sound a minute after the capture', async () => {
        const { services, photo, dueMs } = await takePhotoWithReminder()

        expect(
            services.reminderScheduler.deliverNotifications(dueMs - 1),
        ).toEqual([])
        expect(
            services.reminderScheduler.deliverNotifications(dueMs),
        ).toMatchObject([
            {
                photoId: photo.id,
                soundId: 'marimba',
                title: 'Time to share your photo',
            },
        ])
    })

    it('opens the photo when it is tapped', async () => {
        const { services, photo, getPathname } = await takePhotoWithReminder()

        await act(() => {
            services.reminderScheduler.tapNotification(photo.id)
        })
        await advanceTime()

        expect(getPathname()).toBe(`/photo/${photo.id}`)
    })

    it('opens the photo above the camera when its tap launches the app', async () => {
        const { services, photo, dueMs, unmountApp } =
            await takePhotoWithReminder()
        await unmountApp()
        services.reminderScheduler.deliverNotifications(dueMs)
        services.reminderScheduler.tapNotification(photo.id)

        const { user, getPathname } = await renderApp({
            services,
            now: new Date(dueMs).toISOString(),
        })

        expect(getPathname()).toBe(`/photo/${photo.id}`)
        await pressButton(user, 'Back')
        expect(getPathname()).toBe('/')
    })
})
