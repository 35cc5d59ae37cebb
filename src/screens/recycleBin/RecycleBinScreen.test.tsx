import { screen } from '@testing-library/react-native'
import { pressButton } from '../../../test/actions/userActions'
import { buildPhoto, TEST_TIMESTAMP } from '../../../test/builders/photos'
import { renderApp } from '../../../test/harness/renderApp'

function renderRecycleBin() {
    return renderApp({
        route: '/recycle-bin',
        photos: [
            buildPhoto({ id: 'older', deletedAt: '2026-12-10T12:00:00.000Z' }),
            buildPhoto({ id: 'newer', deletedAt: TEST_TIMESTAMP }),
            buildPhoto({ id: 'kept' }),
        ],
    })
}

it('lists the days remaining, latest deletion first', async () => {
    await renderRecycleBin()

    const [firstRow, secondRow] = screen.getAllByRole('checkbox')
    expect(firstRow).toHaveTextContent(/newer30 days left/)
    expect(secondRow).toHaveTextContent(/older1 day left/)
})

it('restores every photo with Restore all', async () => {
    const { user, dependencies } = await renderRecycleBin()

    await pressButton(user, 'Restore all')

    expect(
        ['older', 'newer'].map(
            (id) => dependencies.photoStore.getPhoto(id)?.deletedAt,
        ),
    ).toEqual([null, null])
})

it('purges only the selected photo', async () => {
    const { user, services } = await renderRecycleBin()

    await user.press(screen.getByRole('checkbox', { name: /1 day left/ }))
    await pressButton(user, 'Delete forever')
    await pressButton(user, 'Delete')

    expect(
        new Set(services.fileSystem.listFileNames('Photos/2027-01-08')),
    ).toEqual(new Set(['newer.jpg', 'kept.jpg']))
})

it('purges the whole bin with Empty bin', async () => {
    const { user, services } = await renderRecycleBin()

    await pressButton(user, 'Empty bin')
    await pressButton(user, 'Delete')

    expect(services.fileSystem.listFileNames('Photos/2027-01-08')).toEqual([
        'kept.jpg',
    ])
})

it('purges nothing when the confirmation is cancelled', async () => {
    const { user } = await renderRecycleBin()

    await pressButton(user, 'Empty bin')
    await pressButton(user, 'Cancel')

    expect(screen.getAllByRole('checkbox')).toHaveLength(2)
})
