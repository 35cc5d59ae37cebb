import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { changeLanguage } from './language'

it('reloads once to switch to right-to-left', async () => {
    const { dependencies, services } = await createTestDependencies()

    await changeLanguage(dependencies, 'ar')
    await createTestDependencies({ services })

    expect(services.layoutDirectionManager.state).toMatchObject({
        direction: 'rtl',
        reloadCount: 1,
    })
})

it('reloads again to switch back to left-to-right', async () => {
    const { dependencies, services } = await createTestDependencies()
    await changeLanguage(dependencies, 'ar')

    await changeLanguage(dependencies, 'en')

    expect(services.layoutDirectionManager.state).toMatchObject({
        direction: 'ltr',
        reloadCount: 2,
    })
})

it('does not reload between left-to-right languages', async () => {
    const { dependencies, services } = await createTestDependencies()

    await changeLanguage(dependencies, 'hi')

    expect(services.layoutDirectionManager.state.reloadCount).toBe(0)
})

it('does not loop when the platform ignores the direction', async () => {
    const { dependencies, services } = await createTestDependencies()
    jest.spyOn(services.layoutDirectionManager, 'getDirection').mockReturnValue(
        'ltr',
    )
    await changeLanguage(dependencies, 'ar')

    await createTestDependencies({ services })
    await createTestDependencies({ services })

    expect(services.layoutDirectionManager.state.reloadCount).toBe(1)
})

it('follows the device language after the choice is cleared', async () => {
    const { dependencies } = await createTestDependencies()
    await changeLanguage(dependencies, 'de')

    await changeLanguage(dependencies, null)

    expect(dependencies.i18n.language).toBe('en')
})
