import {
    pressButton,
    pressShutter,
    seedSavedNotes,
    takePhoto,
} from '../actions/userActions'
import { advanceTime, renderApp } from '../harness/renderApp'

describe('permanent and dynamic notes', () => {
    it('stamps the permanent note on both photos and the chosen saved note on the second', async () => {
        const { user, capturedStamps } = await renderApp({
            settings: { permanentNote: 'Site A' },
            seedData: seedSavedNotes('Before repair', 'After repair'),
        })

        await takePhoto(user)
        await pressShutter(user)
        await pressButton(user, 'After repair')
        await pressButton(user, 'Save note')
        await advanceTime()

        const [firstText, secondText] = capturedStamps.map(({ text }) => text)
        expect(capturedStamps).toHaveLength(2)
        expect(firstText).toContain('Site A')
        expect(firstText).not.toContain('repair')
        expect(secondText).toContain('Site A')
        expect(secondText).toContain('After repair')
    })
})
