import { screen } from '@testing-library/react-native'
import { renderApp } from '../../../test/harness/renderApp'

const route = '/settings/remove-ads'

it.each([
    ['purchased', 'Purchase complete.'],
    ['cancelled', 'Purchase cancelled.'],
    ['failed', /The store could not finish this/],
] as const)('reports a %s purchase', async (purchaseResult, expectedText) => {
    const { user, services } = await renderApp({ route })
    services.billing.stateStore.setState({ purchaseResult })

    await user.press(screen.getByRole('button', { name: 'Remove ads' }))

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it.each([
    ['restored', 'Your purchase is restored.'],
    ['not_purchased', 'This store account has no purchase to restore.'],
] as const)(
    'reports the restore result %s',
    async (restoreResult, expectedText) => {
        const { user, services } = await renderApp({ route })
        services.billing.stateStore.setState({ restoreResult })

        await user.press(
            screen.getByRole('button', { name: 'Restore purchase' }),
        )

        expect(await screen.findByText(expectedText)).toBeOnTheScreen()
    },
)
