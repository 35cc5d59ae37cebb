import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { HashField } from '../../components/HashField'
import { ListRow, NavigationRow } from '../../components/ListRow'
import { MonospaceText } from '../../components/MonospaceText'
import { Notice } from '../../components/Notice'
import { PhotoThumbnail } from '../../components/PhotoThumbnail'
import { ScreenScrollView } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useLeftToRightIsolation } from '../../context/useLeftToRightIsolation'
import { usePhoto } from '../../context/usePhotos'
import { useStampSettings } from '../../context/useSettings'
import { findHashMatch, type HashMatch } from '../../domain/integrity'
import { formatCaptureTime } from '../../domain/valueFormats'
import { formatSavedFileLabel } from '../../i18n/formatSavedFileLabel'
import type { HashVerification } from '../../workflows/integrity/verifyPhotoHash'

function MatchDetails({ photo, savedFile }: HashMatch): ReactNode {
    const { t } = useTranslation()
    const isolateText = useLeftToRightIsolation()
    const locale = useStampSettings()
    const isDeleted = photo.deletedAt !== null

    return (
        <>
            <Notice
                tone="success"
                icon="shield-check"
                title={t('verifyPhoto.matchTitle')}
                text={t(`verifyPhoto.matches.${savedFile.kind}`)}
            />
            <Section title={t('verifyPhoto.matchedPhoto')}>
                <NavigationRow
                    leading={<PhotoThumbnail photo={photo} size={72} />}
                    title={isolateText(photo.fileName)}
                    description={formatCaptureTime(photo, locale)}
                    onPress={() => {
                        router.push(
                            isDeleted ? '/recycle-bin' : `/photo/${photo.id}`,
                        )
                    }}
                />
                <ListRow
                    icon="history"
                    title={formatSavedFileLabel(savedFile, t)}
                />
                {photo.source === 'imported' && (
                    <ListRow
                        icon="image-plus-outline"
                        title={t('verifyPhoto.imported')}
                    />
                )}
                {isDeleted && (
                    <ListRow
                        icon="trash-can-outline"
                        title={t('verifyPhoto.inRecycleBin')}
                    />
                )}
            </Section>
        </>
    )
}

interface VerificationResultProps {
    readonly fileName: string
    readonly verification: HashVerification
}

export function VerificationResult({
    fileName,
    verification,
}: VerificationResultProps): ReactNode {
    const { t } = useTranslation()
    const { sha256 } = verification
    // The user can open the matching photo from here and edit or delete it.
    const photo = usePhoto(verification.match?.photo.id ?? '')
    const match = photo && findHashMatch([photo], sha256)

    return (
        <ScreenScrollView>
            {match ? (
                <MatchDetails {...match} />
            ) : (
                <Notice
                    tone="warning"
                    icon="shield-off-outline"
                    title={t('verifyPhoto.noMatchTitle')}
                    text={t('verifyPhoto.noMatchMessage')}
                />
            )}
            <Section
                isPadded
                title={t('verifyPhoto.checkedFile')}
                footnote={t(
                    match ? 'integrity.limits' : 'verifyPhoto.noMatchHint',
                )}
            >
                <Text variant="bodyLarge">
                    <MonospaceText>{fileName}</MonospaceText>
                </Text>
                <HashField
                    label={t('verifyPhoto.fingerprint')}
                    sha256={sha256}
                />
            </Section>
        </ScreenScrollView>
    )
}
