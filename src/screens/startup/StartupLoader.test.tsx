import { screen } from '@testing-library/react-native'
import { pressButton } from '../../../test/actions/userActions'
import { createFakeServices } from '../../../test/fakes/createFakeServices'
import { advanceTime, renderApp } from '../../../test/harness/renderApp'

it('reports stored data that cannot be read', async () => {
    const services = createFakeServices()
    services.keyValueStorage.values.set('notes', '{"version":1,"da')

    await renderApp({ services })

    expect(
        screen.getByText('Some saved data could not be read'),
    ).toBeOnTheScreen()
})

it('starts on Retry after storage failed once', async () => {
    const services = createFakeServices()
    const getItem = jest
        .fn(services.keyValueStorage.getItem)
        .mockRejectedValueOnce(new Error('Database locked'))
    const { user } = await renderApp({
        services,
        overrides: {
            keyValueStorage: { ...services.keyValueStorage, getItem },
        },
    })

    await pressButton(user, 'Retry')
    await advanceTime()

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen()
})

it('shows the error screen when a screen throws', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined)
    function CameraPreview(): never {
        throw new Error('Simulated render failure')
    }

    await renderApp({ overrides: { CameraPreview } })

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
})

it('opens the camera for an unknown link', async () => {
    await renderApp({ route: '/unknown' })

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen()
})
