import {
    pressButton,
    pressShutter,
    seedSavedNotes,
    takePhoto,
} from '../../../../test/actions/userActions'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { advanceTime, renderApp } from '../../../../test/harness/renderApp'
import { getAllPhotos } from '../../../domain/photoLibrary'

function getNoteField() {
    return screen.getByLabelText('Note for this photo')
}

async function dismissSheet() {
    for (const sheet of screen.container.queryAll(
        ({ props }) => props.role === 'dialog',
    )) {
        await fireEvent(sheet, 'accessibilityEscape')
    }
}

async function renderSheetWithText(text: string) {
    const app = await renderApp({ now: '2027-01-08T10:00:00.000Z' })
    await pressShutter(app.user)
    await app.user.paste(getNoteField(), text)
    return app
}

async function renderWithSelectedNote() {
    const app = await renderApp({ seedData: seedSavedNotes('Before repair') })
    await pressButton(app.user, 'Note')
    await app.user.press(screen.getByRole('radio', { name: 'Before repair' }))
    return app
}

describe('NoteBottomSheet', () => {
    it('keeps the position and time of the shutter when the note is saved later', async () => {
        const { user, services, dependencies } =
            await renderSheetWithText(' Pump 3 ')
        await act(async () => {
            services.locationSource.stateStore.setState({ lat: 48 })
            await jest.advanceTimersByTimeAsync(120_000)
        })

        await pressButton(user, 'Save note')
        await advanceTime()

        const [photo] = getAllPhotos(dependencies.photoStore.getState())
        expect(photo).toMatchObject({
            dynamicNote: 'Pump 3',
            location: { lat: 51.5007 },
        })
        expect(photo?.capturedAt).toMatch(/^2027-01-08T10:00:/)
    })

    it('stamps the photo when it is dismissed without text', async () => {
        const { capturedStamps } = await renderSheetWithText('')

        await dismissSheet()
        await advanceTime()

        expect(capturedStamps).toHaveLength(1)
    })

    it('restores typed text when a dismissal is canceled', async () => {
        const { user } = await renderSheetWithText('Pump 3')

        await dismissSheet()
        await pressButton(user, 'Cancel')

        expect(getNoteField()).toHaveDisplayValue('Pump 3')
    })

    it('stamps the photo without the text when it is discarded', async () => {
        const { user, capturedStamps } = await renderSheetWithText('Pump 3')

        await pressButton(user, 'Skip')
        await pressButton(user, 'Discard')
        await advanceTime()

        expect(capturedStamps).toHaveLength(1)
        expect(capturedStamps[0]?.text).not.toContain('Pump 3')
    })

    it.each([
        [200, false],
        [201, true],
    ])(
        'with %d graphemes has a save button with disabled=%s',
        async (graphemeCount, disabled) => {
            await renderSheetWithText('वि'.repeat(graphemeCount))

            expect(
                screen.getByRole('button', { name: 'Save note', disabled }),
            ).toBeOnTheScreen()
        },
    )

    it('keeps the text after a failed write, so that it can be saved again', async () => {
        const { user, services, capturedStamps } =
            await renderSheetWithText('Pump 3')
        const setItem = jest
            .spyOn(services.keyValueStorage, 'setItem')
            .mockRejectedValue(new Error('ENOSPC'))
        await pressButton(user, 'Save note')
        await advanceTime()
        expect(screen.getByText(/That did not work/)).toBeOnTheScreen()
        setItem.mockRestore()

        await pressButton(user, 'Save note')
        await advanceTime()

        expect(capturedStamps.at(-1)?.text).toContain('Pump 3')
    })

    it('keeps the text while the permissions screen replaces the camera', async () => {
        const { user, services, setAppState } =
            await renderSheetWithText('Pump 3')
        services.permissionManager.stateStore.setState({
            notifications: 'blocked',
        })
        await setAppState('active')

        await pressButton(user, 'Continue')
        await advanceTime()

        expect(getNoteField()).toHaveDisplayValue('Pump 3')
    })

    it('adds the typed text to the saved notes', async () => {
        const { user } = await renderSheetWithText('Pump 3')

        await pressButton(user, 'Add to saved notes')

        expect(screen.getByRole('button', { name: 'Pump 3' })).toBeSelected()
    })
})

describe('a note selected in the picker', () => {
    it('shows in the live stamp', async () => {
        await renderWithSelectedNote()

        expect(screen.getByTestId('live-stamp')).toHaveTextContent(
            /Before repair/,
        )
    })

    it('prefills the sheet of each photo', async () => {
        const { user } = await renderWithSelectedNote()
        await takePhoto(user)

        await pressShutter(user)

        expect(getNoteField()).toHaveDisplayValue('Before repair')
    })

    it('is not stamped after it is cleared', async () => {
        const { user, capturedStamps } = await renderWithSelectedNote()

        await pressButton(user, 'Note')
        await user.press(screen.getByRole('radio', { name: 'No note' }))
        await takePhoto(user)

        expect(capturedStamps[0]?.text).not.toContain('Before repair')
    })
})
