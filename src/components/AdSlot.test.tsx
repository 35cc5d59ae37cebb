import { screen } from '@testing-library/react-native'
import { renderApp } from '../../test/harness/renderApp'
import type { PurchaseResult } from '../services/billing'

const BANNER_TEXT = 'Support Trigpoint with one purchase'

async function restartAfterPurchase(purchaseResult: PurchaseResult) {
    const { user, services, unmountApp } = await renderApp({
        route: '/gallery',
    })
    services.billing.stateStore.setState({ purchaseResult })
    await user.press(screen.getByText(BANNER_TEXT))
    await user.press(await screen.findByRole('button', { name: 'Remove ads' }))
    await screen.findByText(/^Purchase/)
    await unmountApp()
    await renderApp({ services, route: '/gallery' })
}

it.each(['/gallery', '/reports'])('shows the ad on %s', async (route) => {
    await renderApp({ route })

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen()
})

it('shows no ad on the camera', async () => {
    await renderApp()

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen()
})

it('shows no ad without a billing provider', async () => {
    await renderApp({ route: '/gallery', overrides: { billing: null } })

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen()
})

it('shows no ad after a purchase and a restart', async () => {
    await restartAfterPurchase('purchased')

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen()
})

it('keeps the ad after a cancelled purchase', async () => {
    await restartAfterPurchase('cancelled')

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen()
})
