import { screen } from '@testing-library/react-native'
import { pressButton } from '../../../test/actions/userActions'
import { buildPhoto, TEST_TIMESTAMP } from '../../../test/builders/photos'
import { advanceTime, renderApp } from '../../../test/harness/renderApp'

function renderProjects(projectName = 'Bridge') {
    return renderApp({
        route: '/projects',
        photos: [
            buildPhoto({ id: 'pier', projectName }),
            buildPhoto({ projectName, deletedAt: TEST_TIMESTAMP }),
            buildPhoto(),
        ],
    })
}

async function submitNewProject(name: string) {
    const { user } = await renderProjects()
    await pressButton(user, 'New project')
    await user.paste(screen.getByLabelText('Project name'), name)
    await pressButton(user, 'Save')
}

it('counts the photos outside the recycle bin', async () => {
    await renderProjects()

    expect(screen.getByText('1 photo · 8 Jan 2027')).toBeOnTheScreen()
})

it('lists a new project', async () => {
    await submitNewProject('Tunnel')

    expect(
        screen.getByRole('button', { name: 'Options for Tunnel' }),
    ).toBeOnTheScreen()
})

it.each([
    ['  ', 'Enter a name'],
    ['BRIDGE', 'Another project already has this name'],
])('refuses the name "%s"', async (name, expectedError) => {
    await submitNewProject(name)

    expect(screen.getByText(expectedError)).toBeOnTheScreen()
})

it('replaces the row of a renamed project', async () => {
    const { user } = await renderProjects()

    await pressButton(user, 'Options for Bridge')
    await pressButton(user, /Rename/)
    await user.paste(screen.getByLabelText('Project name'), 'Viaduct')
    await pressButton(user, 'Save')

    expect(
        screen.getByRole('button', { name: /^Options for/ }),
    ).toHaveAccessibleName('Options for Viaduct')
})

it('lists an archived project under Archived', async () => {
    const { user } = await renderProjects()

    await pressButton(user, 'Options for Bridge')
    await pressButton(user, /Archive/)

    expect(screen.getByRole('heading', { name: 'Archived' })).toBeOnTheScreen()
})

it.each(['Bridge', 'A/B & 100% #1?', 'Lot%2012'])(
    'opens "%s" in the gallery',
    async (name) => {
        const { user } = await renderProjects(name)

        await user.press(screen.getByText(name))
        await advanceTime(100)

        expect(screen.getByTestId('photo-tile')).toHaveAccessibleName(/^pier/)
    },
)
