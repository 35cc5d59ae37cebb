import { screen } from '@testing-library/react-native'
import { PixelRatio, StyleSheet, type ViewStyle } from 'react-native'
import type { JsonElement, TestInstance } from 'test-renderer'
import type { PixelSize } from '../../src/domain/photo'
import type { ViewCapturer } from '../../src/services/viewCapturer'
import type { FakeFileSystem } from './fakeFileSystem'
import { addFakeImage } from './fakeImageResizer'

const RENDER_HOST_TEST_ID = 'stamp-render-host'

/** What `StampRenderHost` showed at the moment it was captured. */
interface CapturedStamp extends PixelSize {
    /** One line per text element, without directional isolates and with no-break spaces as spaces. */
    readonly text: string
    readonly imageUris: string[]
    readonly tree: JsonElement | null
}

interface NativeProps {
    readonly style?: ViewStyle
    readonly source?: { uri?: string }
    readonly onLayout?: (event: object) => void
    readonly onLoad?: (event: object) => void
}

function getLayoutSize({ style }: NativeProps): PixelSize {
    const { width, height } = StyleSheet.flatten(style) ?? {}
    return { width: Number(width) || 0, height: Number(height) || 0 }
}

function collectText(node: TestInstance | string): string {
    if (typeof node === 'string') {
        return node
            .replace(/[\u2066-\u2069\u200e\u200f]/g, '')
            .replace(/[\u00a0\u202f]/g, ' ')
    }
    return node.children
        .map(collectText)
        .filter(Boolean)
        .join(node.type === 'Text' ? '' : '\n')
}

const notifiedElements = new WeakSet<TestInstance>()

/** Sends each element of the render host its layout and load events once, as the native views would. */
export function dispatchRenderHostEvents() {
    const host = screen.queryByTestId(RENDER_HOST_TEST_ID, {
        includeHiddenElements: true,
    })
    const elements =
        host?.queryAll((element) => !notifiedElements.has(element), {
            includeSelf: true,
        }) ?? []

    for (const element of elements) {
        const props: NativeProps = element.props
        notifiedElements.add(element)
        props.onLayout?.({
            nativeEvent: { layout: { x: 0, y: 0, ...getLayoutSize(props) } },
        })
        props.onLoad?.({ nativeEvent: { source: { width: 100, height: 100 } } })
    }
}

export function createFakeViewCapturer(fileSystem: FakeFileSystem) {
    const capturedStamps: CapturedStamp[] = []

    const viewCapturer: ViewCapturer = {
        captureView: () => {
            const host = screen.getByTestId(RENDER_HOST_TEST_ID, {
                includeHiddenElements: true,
            })
            const { width, height } = getLayoutSize(host.props)
            const stamp = {
                width: PixelRatio.getPixelSizeForLayoutSize(width),
                height: PixelRatio.getPixelSizeForLayoutSize(height),
                text: collectText(host),
                imageUris: host
                    .queryAll((element) => element.type === 'Image')
                    .flatMap(
                        ({ props }: { props: NativeProps }) =>
                            props.source?.uri ?? [],
                    ),
                tree: host.toJSON(),
            }
            capturedStamps.push(stamp)
            return Promise.resolve(
                addFakeImage(fileSystem, { ...stamp, content: stamp.text }).uri,
            )
        },
    }

    return { viewCapturer, capturedStamps }
}
