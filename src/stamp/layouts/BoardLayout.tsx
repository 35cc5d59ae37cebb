import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MovablePanel } from '../containers/MovablePanel'
import { createSolidPalette, Surface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { Row, TextColumn } from '../primitives/flexContainers'
import { StampIcon } from '../primitives/StampIcon'
import { StampText } from '../primitives/StampText'
import { hasSlot } from '../slotPresence'
import { getLabeledFields } from '../slots/labeledFields'
import { LogoSlot } from '../slots/LogoSlot'
import { MapSlot } from '../slots/MapSlot'
import { useStamp } from '../StampContext'

const FIELD_NAMES = [
    'dateTime',
    'address',
    'position',
    'altitude',
    'bearing',
    'inlineWeather',
    'notes',
] as const

function BoardHeader(): ReactNode {
    const { palette, snapshot, t } = useStamp()

    return (
        <Surface
            isFullBleed
            padding="compact"
            palette={createSolidPalette(palette)}
        >
            <Row isSpread>
                <Row gap={1.6}>
                    <StampIcon name="helmet" size={4.6} />
                    <StampText variant="title">
                        {snapshot.stampedProjectName ?? t('stamp.boardTitle')}
                    </StampText>
                </Row>
                <LogoSlot />
            </Row>
        </Surface>
    )
}

interface FieldLabelProps {
    readonly label: string
    readonly allLabels: readonly string[]
}

/** Flexbox has no table columns, so a zero-height copy of `allLabels` gives every label the same width. */
function FieldLabel({ label, allLabels }: FieldLabelProps): ReactNode {
    return (
        <View>
            <StampText colorRole="muted">{label}</StampText>
            <View aria-hidden style={styles.widthReference}>
                {allLabels.map((otherLabel, index) => (
                    <StampText key={index}>{otherLabel}</StampText>
                ))}
            </View>
        </View>
    )
}

/** Site Board: a table of labeled values under the project name. */
export function BoardLayout(): ReactNode {
    const stamp = useStamp()
    const fields = getLabeledFields(stamp, FIELD_NAMES, 'strong')
    const allLabels = fields.map(({ label }) => label)

    return (
        <>
            <TopCorners />
            <MovablePanel maxWidth={hasSlot(stamp, 'map') ? 95 : 72}>
                <Surface
                    header={<BoardHeader />}
                    padding={fields.length > 0 ? 'regular' : 'none'}
                    ornamentEdge="bottom"
                >
                    <Row isSpread gap={1.6} verticalAlignment="flex-start">
                        <View
                            style={[styles.table, { rowGap: 0.6 * stamp.unit }]}
                        >
                            {fields.map(({ iconName, label, value }) => (
                                <Row
                                    key={iconName}
                                    verticalAlignment="flex-start"
                                >
                                    <FieldLabel
                                        label={label}
                                        allLabels={allLabels}
                                    />
                                    <TextColumn>{value}</TextColumn>
                                </Row>
                            ))}
                        </View>
                        <MapSlot size={19} />
                    </Row>
                </Surface>
            </MovablePanel>
        </>
    )
}

const styles = StyleSheet.create({
    table: { flexShrink: 1 },
    widthReference: { height: 0, overflow: 'hidden' },
})
