import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TextField } from '../../src/components/TextField'

interface NumberFieldProps {
    readonly label: string
    readonly initialValue: number | null
    /** Inclusive. A value outside it is not reported. */
    readonly range: readonly [number, number]
    readonly onChange: (value: number) => void
    /** Makes an empty field valid. */
    readonly onClear?: () => void
}

export function NumberField({
    label,
    initialValue,
    range: [minimum, maximum],
    onChange,
    onClear,
}: NumberFieldProps): ReactNode {
    const [text, setText] = useState(String(initialValue ?? ''))
    const [isValid, setIsValid] = useState(true)

    function changeText(nextText: string): void {
        const isEmpty = nextText.trim() === ''
        const value = Number(nextText)
        const isInRange = value >= minimum && value <= maximum
        setText(nextText)
        setIsValid(isEmpty ? onClear !== undefined : isInRange)
        if (isEmpty) {
            onClear?.()
        } else if (isInRange) {
            onChange(value)
        }
    }

    return (
        <View style={styles.field}>
            <TextField
                label={label}
                value={text}
                surface="dialog"
                keyboardType="numbers-and-punctuation"
                errorText={isValid ? null : `Enter ${minimum} to ${maximum}`}
                onChangeText={changeText}
            />
        </View>
    )
}

interface FieldRowProps {
    readonly children: ReactNode
}

export function FieldRow({ children }: FieldRowProps): ReactNode {
    return <View style={styles.row}>{children}</View>
}

const styles = StyleSheet.create({
    field: { flex: 1 },
    row: { flexDirection: 'row', gap: 12 },
})
