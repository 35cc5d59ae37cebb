import { screen } from '@testing-library/react-native'
import { pressButton } from '../../../test/actions/userActions'
import { NO_PROVIDERS } from '../../../test/fakes/createFakeServices'
import { renderApp } from '../../../test/harness/renderApp'

const route = '/settings'

it('shows an example of the selected coordinate format', async () => {
    const { user } = await renderApp({ route })

    await user.press(screen.getByRole('radio', { name: 'MGRS' }))

    expect(screen.getByText('30U XC 99567 09427')).toBeOnTheScreen()
})

it('keeps a setting after a restart', async () => {
    const { user, services, unmountApp } = await renderApp({ route })
    await pressButton(user, /Units/)
    await user.press(await screen.findByRole('radio', { name: /Imperial/ }))
    await unmountApp()

    await renderApp({ route, services })

    expect(screen.getByText('Imperial')).toBeOnTheScreen()
})

it('reports a setting that could not be stored', async () => {
    const { user, services } = await renderApp({ route })
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(
        new Error('Disk full'),
    )

    await user.press(screen.getByRole('switch', { name: 'Grid lines' }))

    expect(await screen.findByText(/That did not work/)).toBeOnTheScreen()
})

it('offers no purchase without a billing provider', async () => {
    await renderApp({ route, overrides: NO_PROVIDERS })

    expect(screen.queryByText('Remove ads')).not.toBeOnTheScreen()
})

describe('the file name editor', () => {
    const options = {
        route: '/settings/file-name',
        settings: {
            directoryRule: 'project',
            projectName: 'Bridge',
            fileNamePattern: '{project}',
        },
    } as const

    it('updates the example when a token is added', async () => {
        const { user } = await renderApp(options)

        await pressButton(user, 'Number')

        expect(screen.getByText('Bridge/Bridge_1.jpg')).toBeOnTheScreen()
    })

    it('names an unknown token', async () => {
        const { user } = await renderApp(options)

        await user.paste(screen.getByLabelText('Name pattern'), '{site}')

        expect(
            screen.getByText(/\{site\} cannot be filled in/),
        ).toBeOnTheScreen()
    })

    it('does not store a pattern with an unknown token', async () => {
        const { user, dependencies } = await renderApp(options)

        await user.paste(screen.getByLabelText('Name pattern'), '{site}')

        expect(dependencies.settingsStore.getState().fileNamePattern).toBe(
            '{project}',
        )
    })
})

describe('the custom directory name', () => {
    async function saveDirectoryName(name: string) {
        const { user } = await renderApp({
            route: '/settings/directory-rule',
            settings: { directoryRule: 'custom', fileNamePattern: '{seq}' },
        })
        await pressButton(user, /Folder name/)
        await user.paste(await screen.findByLabelText('Folder name'), name)
        await pressButton(user, 'Save')
    }

    it('appears sanitized in the example', async () => {
        await saveDirectoryName('Site: A/B')

        expect(await screen.findByText('Site AB/1.jpg')).toBeOnTheScreen()
    })

    it('is refused if sanitizing leaves nothing', async () => {
        await saveDirectoryName('..')

        expect(
            screen.getByText('Type a name with at least one letter or number'),
        ).toBeOnTheScreen()
    })
})

describe('the legal screens', () => {
    it('states that coordinates are sent to Mapbox', async () => {
        await renderApp({ route: '/privacy' })

        expect(
            screen.getByText(/Mapbox receives your coordinates/),
        ).toBeOnTheScreen()
    })

    it('names no provider that the build lacks', async () => {
        await renderApp({ route: '/privacy', overrides: NO_PROVIDERS })

        expect(
            screen.queryByText(/Mapbox|weather|payment/),
        ).not.toBeOnTheScreen()
    })

    it('shows the license text of a package', async () => {
        const { user } = await renderApp({ route: '/licenses' })

        await user.press(await screen.findByText('@babel/runtime'))

        expect(
            await screen.findByText(/Permission is hereby granted/),
        ).toBeOnTheScreen()
    })
})
