import type { TFunction } from 'i18next'
import { createStore } from 'zustand/vanilla'
import type { Markup } from '../domain/markup'
import type { Photo, PixelSize } from '../domain/photo'
import type { ReadonlyStore } from './persistedStore'

export interface RenderRequest {
    /** Its `originalPath` is not `null`. */
    readonly photo: Photo
    /** The size of the output in physical pixels. */
    readonly size: PixelSize
    readonly markup: Markup | null
    /** Fixed to the language of `photo.stampSettings`. */
    readonly t: TFunction
}

export interface RenderJob extends RenderRequest {
    readonly id: number
    /** Only the first call of `resolve` or `reject` has an effect. */
    readonly resolve: (uri: string) => void
    readonly reject: (error: unknown) => void
}

interface RenderJobState {
    readonly job: RenderJob | null
}

/** Connects `renderPhoto` to `StampRenderHost`, which draws the current job and settles it. */
export interface RenderJobStore extends ReadonlyStore<RenderJobState> {
    /** Resolves with the URI of a temporary JPEG. Rejects while another job is running. */
    readonly requestStampImage: (request: RenderRequest) => Promise<string>
}

export function createRenderJobStore(): RenderJobStore {
    const { setState, ...store } = createStore<RenderJobState>(() => ({
        job: null,
    }))
    let jobCount = 0

    async function requestStampImage(request: RenderRequest): Promise<string> {
        const { job } = store.getState()
        if (job) {
            throw new Error(
                `Cannot render photo "${request.photo.id}" while photo "${job.photo.id}" is rendering`,
            )
        }
        jobCount += 1
        try {
            return await new Promise<string>((resolve, reject) => {
                setState({ job: { ...request, id: jobCount, resolve, reject } })
            })
        } finally {
            setState({ job: null })
        }
    }

    return { ...store, requestStampImage }
}
