import { screen } from '@testing-library/react-native'
import { AccessibilityInfo, Platform } from 'react-native'
import { pressButton } from '../../test/actions/userActions'
import { renderApp } from '../../test/harness/renderApp'

async function openDialog() {
    const { user } = await renderApp({ route: '/projects' })
    jest.replaceProperty(Platform, 'OS', 'android')
    await pressButton(user, 'New project')
    return user
}

afterEach(() => {
    jest.restoreAllMocks()
})

it('hides the screen behind it from TalkBack', async () => {
    await openDialog()

    expect(screen.queryByText('No projects yet')).toBeNull()
})

it('exposes the screen again after it closes', async () => {
    await pressButton(await openDialog(), 'Cancel')

    expect(screen.getByText('No projects yet')).toBeOnTheScreen()
})

it('announces the error of its field', async () => {
    const announceSpy = jest.spyOn(
        AccessibilityInfo,
        'announceForAccessibility',
    )

    await pressButton(await openDialog(), 'Save')

    expect(announceSpy).toHaveBeenCalledWith('Enter a name')
})
