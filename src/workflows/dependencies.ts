import type { i18n as I18n } from 'i18next'
import PQueue from 'p-queue'
import type { PhotoName } from '../domain/storagePaths'
import { createI18n } from '../i18n/i18n'
import type { Services } from '../services/services'
import { createStores, type Stores } from '../stores/stores'

/** The first parameter of a workflow. */
export interface Dependencies extends Services, Stores {
    readonly i18n: I18n
    /** Serializes every operation that creates, moves or deletes a stamped file. A task must not await another task. */
    readonly photoQueue: PQueue
    /** Serializes changes to the operating system's notification list. */
    readonly reminderQueue: PQueue
    /** The reserved name, by photo id, of each capture that still awaits its note or its provider requests. */
    readonly activeCaptures: Map<string, PhotoName>
}

export function createDependencies(services: Services): Dependencies {
    return {
        ...services,
        ...createStores(services),
        i18n: createI18n(),
        photoQueue: new PQueue({ concurrency: 1 }),
        reminderQueue: new PQueue({ concurrency: 1 }),
        activeCaptures: new Map(),
    }
}
