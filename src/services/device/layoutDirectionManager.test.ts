import { I18nManager } from 'react-native'
import { createDeviceLayoutDirectionManager } from './layoutDirectionManager'

it.each([
    ['rtl', true],
    ['ltr', false],
] as const)('sets both native flags for %s', (direction, expected) => {
    const allowRtl = jest.spyOn(I18nManager, 'allowRTL')
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL')

    createDeviceLayoutDirectionManager().setDirection(direction)

    expect(allowRtl).toHaveBeenLastCalledWith(expected)
    expect(forceRtl).toHaveBeenLastCalledWith(expected)
})
