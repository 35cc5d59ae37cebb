import type { ReactNode } from 'react'
import { isolateLeftToRight } from '../../domain/text'
import { WARNING_COLORS } from '../../theme/palette'
import { createSolidPalette, Surface } from '../containers/Surface'
import { WrappingRow } from '../primitives/flexContainers'
import { StampText, type ColorRole } from '../primitives/StampText'
import { hasSlot } from '../slotPresence'
import { useStamp } from '../StampContext'

interface PositionSlotProps {
    readonly isHeading?: boolean
    readonly colorRole?: ColorRole
}

/** Coordinates with their accuracy, or "Location unavailable", and the label of a mocked fix. */
export function PositionSlot({
    isHeading,
    colorRole,
}: PositionSlotProps): ReactNode {
    const stamp = useStamp()
    const { content, palette, t } = stamp
    const { warningContainer, onWarningContainer } = WARNING_COLORS

    if (!hasSlot(stamp, 'position')) {
        return null
    }
    return (
        <WrappingRow gap={1.4}>
            <StampText
                variant={isHeading ? 'codeTitle' : 'code'}
                colorRole={colorRole}
            >
                {content.coordinates && isolateLeftToRight(content.coordinates)}
            </StampText>
            <StampText colorRole="muted">{content.accuracy}</StampText>
            {content.isLocationUnavailable && (
                <StampText
                    variant={isHeading ? 'strong' : 'body'}
                    colorRole={colorRole}
                >
                    {t('stamp.locationUnavailable')}
                </StampText>
            )}
            {content.isLocationMocked && (
                <Surface
                    padding="label"
                    palette={createSolidPalette(
                        palette,
                        warningContainer,
                        onWarningContainer,
                    )}
                >
                    <StampText variant="strong">
                        {t('stamp.mockedLocation')}
                    </StampText>
                </Surface>
            )}
        </WrappingRow>
    )
}
