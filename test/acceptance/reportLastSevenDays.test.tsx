import { screen } from '@testing-library/react-native'
import { pressButton } from '../actions/userActions'
import { buildPhoto } from '../builders/photos'
import { advanceTime, renderApp } from '../harness/renderApp'

describe('last 7 days filter', () => {
    it("lists today's photo but not the one from 10 days ago", async () => {
        const { user } = await renderApp({
            route: '/reports',
            photos: [
                buildPhoto({
                    fileName: 'current',
                    capturedAt: '2027-01-08T14:00:00.000Z',
                }),
                buildPhoto({
                    fileName: 'earlier',
                    capturedAt: '2026-12-29T14:00:00.000Z',
                }),
            ],
        })
        await pressButton(user, 'New report')
        await pressButton(user, 'Last 1 month')
        await advanceTime()
        expect(screen.getAllByTestId('photo-tile')).toHaveLength(2)

        await pressButton(user, 'Last 7 days')
        await advanceTime()

        expect(screen.getByTestId('photo-tile')).toHaveAccessibleName(
            /^current/,
        )
    })
})
