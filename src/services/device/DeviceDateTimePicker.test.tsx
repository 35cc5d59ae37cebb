import NativeDateTimePicker, {
    DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import { act, render, screen, userEvent } from '@testing-library/react-native'
import type { ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { Platform } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { createI18n } from '../../i18n/i18n'
import { DeviceDateTimePicker } from './DeviceDateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(),
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

const INITIAL_DATE = new Date(2027, 0, 8)
const PICKED_DATE = new Date(2027, 2, 3)
const CHANGE_EVENT = {
    nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 },
}

const i18n = createI18n()
const onConfirm = jest.fn()
const onDismiss = jest.fn()

function Providers({ children }: { readonly children: ReactNode }) {
    return (
        <I18nextProvider i18n={i18n}>
            <PaperProvider>{children}</PaperProvider>
        </I18nextProvider>
    )
}

async function renderPicker(platform: 'android' | 'ios') {
    jest.replaceProperty(Platform, 'OS', platform)
    await render(
        <DeviceDateTimePicker
            mode="date"
            value={INITIAL_DATE}
            onConfirm={onConfirm}
            onDismiss={onDismiss}
        />,
        { wrapper: Providers },
    )
}

beforeEach(() => {
    jest.clearAllMocks()
    jest.useFakeTimers()
})

describe('on Android', () => {
    const openDialog = jest.mocked(DateTimePickerAndroid.open)

    it("confirms with the system dialog's value", async () => {
        await renderPicker('android')

        openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_DATE)

        expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]])
    })

    it('does not reopen the dialog when its callbacks change', async () => {
        await renderPicker('android')

        await screen.rerender(
            <DeviceDateTimePicker
                mode="date"
                value={INITIAL_DATE}
                onConfirm={jest.fn()}
                onDismiss={jest.fn()}
            />,
        )

        expect(openDialog).toHaveBeenCalledTimes(1)
    })

    it('closes the dialog on unmount', async () => {
        await renderPicker('android')

        await screen.unmount()

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date')
    })
})

describe('on iOS', () => {
    it.each([
        { button: 'OK', confirmCalls: [[PICKED_DATE]], dismissCount: 0 },
        { button: 'Cancel', confirmCalls: [], dismissCount: 1 },
    ])(
        'calls exactly one callback for $button after a change',
        async ({ button, confirmCalls, dismissCount }) => {
            await renderPicker('ios')
            await act(() => {
                jest.mocked(
                    NativeDateTimePicker,
                ).mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_DATE)
            })

            await userEvent.press(screen.getByRole('button', { name: button }))

            expect(onConfirm.mock.calls).toEqual(confirmCalls)
            expect(onDismiss).toHaveBeenCalledTimes(dismissCount)
        },
    )
})
