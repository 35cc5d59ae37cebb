import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { formatFullHash } from '../domain/integrity'
import { useAppTheme } from '../theme/theme'
import { MonospaceText } from './MonospaceText'

interface HashFieldProps {
    readonly label: string
    readonly sha256: string
}

export function HashField({ label, sha256 }: HashFieldProps): ReactNode {
    const { colors } = useAppTheme()

    return (
        <View>
            <Text variant="bodyMedium">{label}</Text>
            <Text
                selectable
                variant="bodySmall"
                style={{ color: colors.onSurfaceVariant }}
            >
                <MonospaceText>{formatFullHash(sha256)}</MonospaceText>
            </Text>
        </View>
    )
}
