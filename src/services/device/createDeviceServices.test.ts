import Constants from 'expo-constants'
import { createDeviceServices } from './createDeviceServices'

jest.mock('expo-constants', () => ({ expoConfig: null }))
// Empty modules make any call to them at import or construction time throw.
jest.mock('@react-native-async-storage/async-storage', () => ({}))
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('expo-audio', () => ({}))
jest.mock('expo-camera', () => ({}))
jest.mock('expo-file-system', () => ({}))
jest.mock('expo-location', () => ({}))
jest.mock('expo-media-library', () => ({}))
jest.mock('expo-notifications', () => ({}))
jest.mock('expo-sensors', () => ({}))

it('has no address, weather or billing provider', () => {
    expect(createDeviceServices()).toMatchObject({
        addressLookup: null,
        weatherSource: null,
        billing: null,
    })
})

it.each([
    { mapboxAccessToken: 'pk.test', hasMap: true },
    { mapboxAccessToken: '', hasMap: false },
    { mapboxAccessToken: undefined, hasMap: false },
])(
    'has a map source only with a token: "$mapboxAccessToken"',
    ({ mapboxAccessToken, hasMap }) => {
        jest.replaceProperty(Constants, 'expoConfig', {
            name: 'Trigpoint',
            slug: 'trigpoint',
            extra: { mapboxAccessToken },
        })

        expect(createDeviceServices().mapImageSource !== null).toBe(hasMap)
    },
)
