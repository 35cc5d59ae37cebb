import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { ActionButton } from '../../src/components/ActionButton'
import { Section } from '../../src/components/Section'
import { ChoiceField } from './ChoiceField'
import type { SectionProps } from './sectionProps'

export function CameraSection({ controls }: SectionProps): ReactNode {
    const { stateStore } = controls.simulator.camera
    const camera = useStore(stateStore)

    async function chooseImage(): Promise<void> {
        const [photo] = await controls.dependencies.photoPicker.pickPhotos(1)
        if (photo) {
            stateStore.setState({ imageUri: photo.uri })
        }
    }

    return (
        <Section title="Camera" isPadded>
            <ChoiceField
                label="Scene"
                options={{
                    Valve: 'valve',
                    Pylon: 'pylon',
                    Roadworks: 'roadworks',
                    Bridge: 'bridge',
                    Construction: 'construction',
                    'Solar farm': 'solar',
                    Mast: 'mast',
                }}
                value={camera.imageUri === null ? camera.sceneId : undefined}
                onChange={(sceneId) => {
                    stateStore.setState({ sceneId, imageUri: null })
                }}
            />
            <ActionButton
                mode="tonal"
                icon="image-outline"
                label="Use an image file"
                onPress={() => {
                    void chooseImage()
                }}
            />
            <ChoiceField
                label="Phone held in"
                options={{
                    Auto: 'auto',
                    Portrait: 'portrait',
                    Landscape: 'landscape',
                }}
                value={camera.orientation}
                onChange={(orientation) => {
                    stateStore.setState({ orientation })
                }}
            />
            <ChoiceField
                label="Camera state"
                options={{
                    Ready: 'ready',
                    Starting: 'starting',
                    'Cannot start': 'mount_error',
                    'Shutter fails': 'capture_error',
                }}
                value={camera.status}
                onChange={(status) => {
                    stateStore.setState({ status })
                }}
            />
        </Section>
    )
}
