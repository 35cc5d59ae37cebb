import { screen } from '@testing-library/react-native'
import type { JsonElement } from 'test-renderer'
import { pressButton, takePhoto } from '../actions/userActions'
import { advanceTime, renderApp } from '../harness/renderApp'

function collectTexts(node: JsonElement | string): string[] {
    return typeof node === 'string'
        ? [node]
        : node.children.flatMap(collectTexts)
}

function findTexts(
    node: JsonElement | string | null | undefined,
    testId: string,
): string[] {
    if (!node || typeof node === 'string') {
        return []
    }
    return node.props.testID === testId
        ? collectTexts(node)
        : node.children.flatMap((child) => findTexts(child, testId))
}

describe('weather widget', () => {
    it('stamps temperature, condition, humidity and wind in the top right corner', async () => {
        const { user, capturedStamps } = await renderApp()

        await pressButton(user, 'Template')
        await user.press(screen.getByRole('radio', { name: 'Top right' }))
        await pressButton(user, 'Back')
        await advanceTime()
        await takePhoto(user)

        expect(
            findTexts(capturedStamps[0]?.tree, 'stamp-weather-top_right'),
        ).toEqual(['9°C Partly cloudy', '71%', '4 m/s'])
    })
})
