import { router } from 'expo-router'
import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Footnote } from '../../components/Section'
import { SegmentedControl } from '../../components/SegmentedControl'
import { ChipGroup, ToggleChip } from '../../components/ToggleChip'
import { useDependencies } from '../../context/DependenciesContext'
import { useLanguage } from '../../context/useLanguage'
import {
    useSettings,
    useSettingsUpdater,
    useStampSettings,
} from '../../context/useSettings'
import { getTextDirection } from '../../domain/languages'
import { WEATHER_LAYOUTS, type StampSettings } from '../../domain/stampSettings'

/** Has an icon in both states, so that toggling it does not move the chips after it. */
function VisibilityChip(props: ComponentProps<typeof ToggleChip>): ReactNode {
    return (
        <ToggleChip
            {...props}
            icon={props.isSelected ? 'check' : 'eye-off-outline'}
        />
    )
}

interface SlotChipProps {
    readonly label: string
    readonly settingName: Extract<keyof StampSettings, `show${string}`>
    readonly disabled?: boolean
}

function SlotChip({ label, settingName, disabled }: SlotChipProps): ReactNode {
    const isSelected = useStampSettings()[settingName]
    const updateSettings = useSettingsUpdater()

    return (
        <VisibilityChip
            label={label}
            isSelected={isSelected}
            disabled={disabled}
            onPress={() => {
                updateSettings({ [settingName]: !isSelected })
            }}
        />
    )
}

function AltitudeChip(): ReactNode {
    const { t } = useTranslation()
    const { altitudeMode, preferredAltitudeDatum } = useSettings()
    const updateSettings = useSettingsUpdater()

    return (
        <VisibilityChip
            label={t('fields.altitude')}
            isSelected={altitudeMode !== 'off'}
            onPress={() => {
                updateSettings(
                    altitudeMode === 'off'
                        ? { altitudeMode: preferredAltitudeDatum }
                        : {
                              altitudeMode: 'off',
                              preferredAltitudeDatum: altitudeMode,
                          },
                )
            }}
        />
    )
}

function LogoChip(): ReactNode {
    const { t } = useTranslation()
    const { showLogo } = useSettings()
    const updateSettings = useSettingsUpdater()
    const hasLogo = useStore(
        useDependencies().companyStore,
        (company) => company.logoPath !== null,
    )

    if (!hasLogo) {
        return (
            <ToggleChip
                label={t('templatePicker.addLogo')}
                icon="plus"
                onPress={() => {
                    router.push('/company')
                }}
            />
        )
    }
    return (
        <VisibilityChip
            label={t('fields.logo')}
            isSelected={showLogo}
            onPress={() => {
                updateSettings({ showLogo: !showLogo })
            }}
        />
    )
}

/** The corners are physical, so `top_right` stays to the right of `top_left`. */
const RIGHT_TO_LEFT_WEATHER_LAYOUTS = [
    ...new Set(['top_right', ...WEATHER_LAYOUTS] as const),
]

/** The slot toggles and the weather position. */
export function StampOptions(): ReactNode {
    const { t } = useTranslation()
    const isRightToLeft = getTextDirection(useLanguage()) === 'rtl'
    const { mapImageSource, weatherSource } = useDependencies()
    const { showLocation, showWeather, weatherLayout } = useStampSettings()
    const updateSettings = useSettingsUpdater()

    return (
        <View style={styles.options}>
            <ChipGroup>
                <SlotChip
                    label={t('fields.location')}
                    settingName="showLocation"
                />
                {mapImageSource && (
                    <SlotChip
                        label={t('fields.map')}
                        settingName="showMap"
                        disabled={!showLocation}
                    />
                )}
                <SlotChip label={t('fields.date')} settingName="showDate" />
                <SlotChip label={t('fields.time')} settingName="showTime" />
                <AltitudeChip />
                {weatherSource && (
                    <SlotChip
                        label={t('fields.weather')}
                        settingName="showWeather"
                        disabled={!showLocation}
                    />
                )}
                <SlotChip
                    label={t('fields.bearing')}
                    settingName="showBearing"
                />
                <LogoChip />
            </ChipGroup>
            {!showLocation && (
                <Footnote>{t('templatePicker.locationHidden')}</Footnote>
            )}
            {showWeather && (
                <View style={styles.weatherPosition}>
                    <Footnote>{t('templatePicker.weatherPosition')}</Footnote>
                    <SegmentedControl
                        accessibilityLabel={t('templatePicker.weatherPosition')}
                        values={
                            isRightToLeft
                                ? RIGHT_TO_LEFT_WEATHER_LAYOUTS
                                : WEATHER_LAYOUTS
                        }
                        selectedValue={weatherLayout}
                        getLabel={(value) =>
                            t(`templatePicker.weatherLayouts.${value}`)
                        }
                        onSelect={(value) => {
                            updateSettings({ weatherLayout: value })
                        }}
                    />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    options: { gap: 12 },
    weatherPosition: { gap: 6 },
})
