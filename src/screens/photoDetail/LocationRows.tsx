import { setStringAsync } from 'expo-clipboard'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, Platform } from 'react-native'
import { HeaderAction } from '../../components/HeaderAction'
import { ListRow, NavigationRow } from '../../components/ListRow'
import { MonospaceText } from '../../components/MonospaceText'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useErrorReporter } from '../../context/useErrorReporter'
import { formatCoordinates } from '../../domain/coordinates'
import type { PhotoLocation } from '../../domain/location'
import { buildMapsAppUrl } from '../../domain/mapsAppUrl'
import type { Photo } from '../../domain/photo'
import { joinParts } from '../../domain/text'
import { formatAccuracy, formatAltitude } from '../../domain/valueFormats'

interface LocationRowsProps {
    readonly photo: Photo
    readonly location: PhotoLocation
}

/** Uses the photo's own format and units, so that the values equal those on its stamp. */
export function LocationRows({
    photo,
    location,
}: LocationRowsProps): ReactNode {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const reportError = useErrorReporter()
    const { stampSettings, address } = photo
    const coordinates = formatCoordinates(location, stampSettings.coordFormat)
    const altitude = formatAltitude(location, stampSettings, t)

    function copyCoordinates(): void {
        setStringAsync(coordinates).then(() => {
            showSnackbar({ text: t('photoDetail.coordinatesCopied') })
        }, reportError)
    }

    function openMapsApp(): void {
        Linking.openURL(
            buildMapsAppUrl(location, photo.fileName, Platform.OS),
        ).catch(() => {
            showSnackbar({ text: t('photoDetail.noMapsApp') })
        })
    }

    return (
        <>
            <ListRow
                icon="crosshairs-gps"
                title={<MonospaceText>{coordinates}</MonospaceText>}
                description={joinParts([
                    location.accuracyM !== null &&
                        t('photoDetail.accuracy', {
                            accuracy: formatAccuracy(
                                location.accuracyM,
                                stampSettings.units,
                                t,
                            ),
                        }),
                    altitude !== null && t('stamp.altitude', { altitude }),
                    !stampSettings.showLocation &&
                        t('photoDetail.locationHidden'),
                ])}
                action={
                    <HeaderAction
                        icon="content-copy"
                        label={t('photoDetail.copyCoordinates')}
                        onPress={copyCoordinates}
                    />
                }
            />
            <NavigationRow
                role="link"
                icon="map-marker-outline"
                title={address ?? t('photoDetail.openInMaps')}
                description={address !== null && t('photoDetail.openInMaps')}
                onPress={openMapsApp}
            />
        </>
    )
}
