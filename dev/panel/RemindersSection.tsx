import { useEffect, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { ListRow } from '../../src/components/ListRow'
import { Section } from '../../src/components/Section'
import { SwitchRow } from '../../src/components/SwitchRow'
import type { DevControls } from '../simulator/devControls'
import type { SectionProps } from './sectionProps'

const DELIVERY_INTERVAL_MS = 1000

function deliverDueNotifications(
    { simulator, dependencies }: DevControls,
    nowMs: number,
): void {
    const [notification] = simulator.reminders.deliverNotifications(nowMs)
    if (notification && notification.soundId !== 'system') {
        dependencies.soundPlayer.playSound(notification.soundId)
    }
}

/** Acts as the notification tray: it delivers reminders when they are due and lists them until they are tapped. */
export function RemindersSection({ controls }: SectionProps): ReactNode {
    const { stateStore, tapNotification } = controls.simulator.reminders
    const state = useStore(stateStore)

    useEffect(() => {
        const intervalId = setInterval(() => {
            deliverDueNotifications(controls, Date.now())
        }, DELIVERY_INTERVAL_MS)
        return () => {
            clearInterval(intervalId)
        }
    }, [controls])

    return (
        <Section title="Notifications">
            <SwitchRow
                icon="alarm"
                title="Exact alarms allowed"
                value={state.canScheduleExactAlarms}
                onValueChange={(canScheduleExactAlarms) => {
                    stateStore.setState({ canScheduleExactAlarms })
                }}
            />
            <ListRow
                icon="fast-forward-outline"
                title="Fire reminders now"
                description={`${state.scheduled.length} scheduled`}
                disabled={state.scheduled.length === 0}
                onPress={() => {
                    deliverDueNotifications(controls, Infinity)
                }}
            />
            {state.delivered.map(({ id, title, body, photoId }) => (
                <ListRow
                    key={id}
                    icon="bell-ring"
                    title={title}
                    description={body}
                    onPress={() => {
                        stateStore.setState({
                            delivered: state.delivered.filter(
                                (notification) => notification.id !== id,
                            ),
                        })
                        tapNotification(photoId)
                    }}
                />
            ))}
        </Section>
    )
}
