import type { ReactNode } from 'react'
import type { StampIconName } from '../primitives/StampIcon'
import { StampText } from '../primitives/StampText'
import { hasSlot, type SlotName } from '../slotPresence'
import type { Stamp } from '../StampContext'
import type { TextVariant } from '../stampTypography'
import { AddressSlot } from './AddressSlot'
import { DateTimeSlot } from './dateTimeSlots'
import { NotesSlot } from './NotesSlot'
import { PositionSlot } from './PositionSlot'
import { WeatherValues } from './WeatherSlot'

type FieldName = Exclude<SlotName, 'map' | 'logo'>

interface LabeledField {
    readonly label: string
    /** Unique among the fields. */
    readonly iconName: StampIconName
    readonly value: ReactNode
}

/** The fields of `fieldNames` that have a value, for layouts that put a label or an icon beside each. */
export function getLabeledFields(
    stamp: Stamp,
    fieldNames: readonly FieldName[],
    variant: TextVariant,
): LabeledField[] {
    const { content, t } = stamp
    const fields: Record<FieldName, LabeledField> = {
        dateTime: {
            label: t(content.time ? 'fields.time' : 'fields.date'),
            iconName: 'dateTime',
            value: <DateTimeSlot variant={variant} />,
        },
        address: {
            label: t('fields.address'),
            iconName: 'address',
            value: <AddressSlot variant={variant} />,
        },
        position: {
            label: t('fields.position'),
            iconName: 'position',
            value: <PositionSlot />,
        },
        altitude: {
            label: t('fields.altitude'),
            iconName: 'altitude',
            value: <StampText variant={variant}>{content.altitude}</StampText>,
        },
        bearing: {
            label: t('fields.bearing'),
            iconName: 'bearing',
            value: <StampText variant={variant}>{content.bearing}</StampText>,
        },
        inlineWeather: {
            label: t('fields.weather'),
            iconName: 'thermometer',
            value: <WeatherValues variant={variant} />,
        },
        notes: {
            label: t('fields.notes'),
            iconName: 'notes',
            value: <NotesSlot />,
        },
    }
    return fieldNames
        .filter((fieldName) => hasSlot(stamp, fieldName))
        .map((fieldName) => fields[fieldName])
}
