import { screen } from '@testing-library/react-native'
import { pressButton, takePhoto } from '../actions/userActions'
import { createFakeServices } from '../fakes/createFakeServices'
import { advanceTime, renderApp } from '../harness/renderApp'

describe('coordinate formats', () => {
    it.each([
        ['DMS', 12.5, 77.5, `12°30'00.00"N 77°30'00.00"E`],
        ['UTM', 51.5007, -0.1246, '30U 699567E 5709427N'],
        ['MGRS', 51.5007, -0.1246, '30U XC 99567 09427'],
    ])('stamps %s at %d, %d as %s', async (formatName, lat, lon, expected) => {
        const services = createFakeServices()
        services.locationSource.stateStore.setState({ lat, lon })
        const { user, capturedStamps } = await renderApp({ services })

        await pressButton(user, 'Settings')
        await user.press(screen.getByRole('radio', { name: formatName }))
        await pressButton(user, 'Back')
        await advanceTime()
        await takePhoto(user)

        expect(capturedStamps[0]?.text).toContain(expected)
    })
})
