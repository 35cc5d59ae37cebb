import { act } from '@testing-library/react-native'
import { useEffect } from 'react'
import { createStore } from 'zustand/vanilla'
import type { DateTimePickerProps } from '../../src/services/dateTimePicker'

export function createFakeDateTimePicker() {
    const openPickerStore = createStore<DateTimePickerProps | null>(() => null)

    function DateTimePicker(props: DateTimePickerProps) {
        useEffect(() => {
            openPickerStore.setState(props, true)
            return () => {
                openPickerStore.setState(null, true)
            }
        })
        return null
    }

    /** Confirms the open picker with `value`, or dismisses it for `null`. Resolves with the picker's props. */
    async function pickDateTime(value: Date | null) {
        const props = openPickerStore.getState()
        if (!props) {
            throw new Error('pickDateTime requires a mounted DateTimePicker')
        }
        await act(async () => {
            if (value) {
                props.onConfirm(value)
            } else {
                props.onDismiss()
            }
            await jest.advanceTimersByTimeAsync(0)
        })
        return props
    }

    return { DateTimePicker, pickDateTime }
}
