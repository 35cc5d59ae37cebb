import {
    useEffect,
    useRef,
    useState,
    type ComponentRef,
    type ReactNode,
} from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useDependencies } from '../context/DependenciesContext'
import { useIsAppVisible } from '../context/useIsAppVisible'
import { buildStampContent } from '../domain/stampContent'
import type { RenderJob } from '../stores/renderJobStore'
import { MarkupLayer } from './MarkupLayer'
import { StoredImage } from './primitives/StoredImage'
import { useDisplayFonts } from './stampFonts'
import { StampOverlay } from './StampOverlay'

const RENDER_TIMEOUT_MS = 30_000

/** Calls `callback` after two frames and returns a function that cancels the call. */
function scheduleAfterTwoFrames(callback: () => void): () => void {
    let frameId = requestAnimationFrame(() => {
        frameId = requestAnimationFrame(callback)
    })
    return () => {
        cancelAnimationFrame(frameId)
    }
}

function getImagePaths({ photo, t }: RenderJob): string[] {
    const { mapImagePath } = buildStampContent(photo, t)
    return [photo.originalPath, mapImagePath, photo.logoPath].filter(
        (path) => path !== null,
    )
}

interface RenderJobViewProps {
    readonly job: RenderJob
}

function RenderJobView({ job }: RenderJobViewProps): ReactNode {
    const { viewCapturer } = useDependencies()
    const viewRef = useRef<ComponentRef<typeof View>>(null)
    const [hasDisplayFonts, fontError] = useDisplayFonts()
    const [hasLayout, setHasLayout] = useState(false)
    const [pendingPaths, setPendingPaths] = useState(() => getImagePaths(job))
    const isReady = hasDisplayFonts && hasLayout && pendingPaths.length === 0

    useEffect(() => {
        const timeoutId = setTimeout(() => {
            job.reject(
                new Error(
                    `Rendering photo ${job.photo.id} exceeded the timeout of ${RENDER_TIMEOUT_MS} ms`,
                ),
            )
        }, RENDER_TIMEOUT_MS)
        return () => {
            clearTimeout(timeoutId)
        }
    }, [job])

    useEffect(() => {
        if (job.photo.originalPath === null) {
            job.reject(
                new Error(`originalPath of photo ${job.photo.id} is null`),
            )
        } else if (fontError) {
            job.reject(fontError)
        }
    }, [job, fontError])

    useEffect(() => {
        const view = viewRef.current
        if (!isReady || !view) {
            return
        }
        // A capture that the app's move to the background interrupts must not settle the job.
        let activeJob: RenderJob | null = job
        const cancelCapture = scheduleAfterTwoFrames(() => {
            viewCapturer.captureView(view).then(
                (uri) => activeJob?.resolve(uri),
                (error: unknown) => activeJob?.reject(error),
            )
        })
        return () => {
            activeJob = null
            cancelCapture()
        }
    }, [isReady, job, viewCapturer])

    function markImageLoaded(path: string): void {
        setPendingPaths((paths) =>
            paths.filter((pendingPath) => pendingPath !== path),
        )
    }

    function rejectFailedImage(path: string): void {
        job.reject(new Error(`Image ${path} failed to load`))
    }

    const { photo, markup, t } = job
    const size = {
        width: job.size.width / PixelRatio.get(),
        height: job.size.height / PixelRatio.get(),
    }

    if (!hasDisplayFonts || photo.originalPath === null) {
        return null
    }
    return (
        <View
            ref={viewRef}
            testID="stamp-render-host"
            collapsable={false}
            style={[styles.canvas, size, { direction: 'ltr' }]}
            onLayout={() => {
                setHasLayout(true)
            }}
        >
            <StoredImage
                path={photo.originalPath}
                {...size}
                onLoad={markImageLoaded}
                onError={rejectFailedImage}
            />
            {markup && <MarkupLayer markup={markup} {...size} />}
            <StampOverlay
                snapshot={photo}
                t={t}
                {...size}
                onImageLoad={markImageLoaded}
                onImageError={rejectFailedImage}
            />
        </View>
    )
}

/**
 * Draws the current render job at photo resolution, captures it and settles the job. Mount it once,
 * behind the opaque interface: a hidden or transparent view is captured blank.
 */
export function StampRenderHost(): ReactNode {
    const job = useStore(useDependencies().renderJobStore, (state) => state.job)
    // Drawing stalls in the background. The job restarts, with a new timeout, when the app returns.
    const isAppVisible = useIsAppVisible()

    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.host]}>
            {job && isAppVisible && <RenderJobView key={job.id} job={job} />}
        </View>
    )
}

const styles = StyleSheet.create({
    host: { overflow: 'hidden', pointerEvents: 'none' },
    canvas: { position: 'absolute', backgroundColor: '#000000' },
})
