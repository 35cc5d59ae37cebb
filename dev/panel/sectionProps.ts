import type { DevControls } from '../simulator/devControls'

export interface SectionProps {
    readonly controls: DevControls
}
