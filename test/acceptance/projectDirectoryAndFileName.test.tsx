import { screen } from '@testing-library/react-native'
import { pressButton, takePhoto } from '../actions/userActions'
import { renderApp } from '../harness/renderApp'

describe('project directory and file name', () => {
    it('stores two photos as Bridge/Bridge_1 and Bridge/Bridge_2', async () => {
        const { user, services } = await renderApp()
        await pressButton(user, 'Settings')
        await pressButton(user, /Active project/)
        await pressButton(user, /New project/)
        await user.paste(screen.getByLabelText('Project name'), 'Bridge')
        await pressButton(user, 'Save')
        await pressButton(user, /Sort into folders/)
        await user.press(screen.getByRole('radio', { name: /By project/ }))
        await pressButton(user, 'Back')
        await pressButton(user, /File name/)
        await user.paste(
            screen.getByLabelText('Name pattern'),
            '{project}_{seq}',
        )
        await pressButton(user, 'Back')
        await pressButton(user, 'Back')

        await takePhoto(user)
        await takePhoto(user)

        expect(services.fileSystem.listFileNames('Photos/Bridge')).toEqual([
            'Bridge_1.jpg',
            'Bridge_2.jpg',
        ])
    })
})
