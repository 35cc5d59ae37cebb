import { screen, type userEvent } from '@testing-library/react-native'
import type { Dependencies } from '../../src/workflows/dependencies'
import { addSavedNote } from '../../src/workflows/notes/savedNotes'
import { advanceTime } from '../harness/renderApp'

type User = ReturnType<typeof userEvent.setup>

export async function pressButton(user: User, name: string | RegExp) {
    await user.press(screen.getByRole('button', { name }))
}

/** With the dynamic note off, the photo is stamped when this resolves. Otherwise the note sheet is open. */
export async function pressShutter(user: User) {
    await pressButton(user, 'Take photo')
    await advanceTime()
}

/** Takes a photo, then saves `note` in the note sheet or skips it. Resolves after the stamp is rendered. */
export async function takePhoto(user: User, note?: string) {
    await pressShutter(user)
    if (note === undefined) {
        await pressButton(user, 'Skip')
    } else {
        await user.paste(screen.getByLabelText('Note for this photo'), note)
        await pressButton(user, 'Save note')
    }
    await advanceTime()
}

/** Returns a `seedData` function for `renderApp`. */
export function seedSavedNotes(...texts: string[]) {
    return async (dependencies: Dependencies) => {
        for (const text of texts) {
            await addSavedNote(dependencies, text)
        }
    }
}
