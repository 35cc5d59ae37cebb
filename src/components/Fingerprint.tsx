import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { formatFullHash, type SavedFile } from '../domain/integrity'
import { useAppTheme } from '../theme/theme'
import { MonospaceText } from './MonospaceText'

interface FingerprintProps {
    readonly label: string
    readonly sha256: string
}

export function formatSavedFileLabel(
    savedFile: SavedFile,
    t: TFunction,
): string {
    return savedFile.kind === 'original'
        ? t('integrity.files.original')
        : t(`integrity.files.${savedFile.kind}`, {
              version: savedFile.versionNumber,
          })
}

export function Fingerprint({ label, sha256 }: FingerprintProps): ReactNode {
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
