import type { i18n as I18n } from 'i18next'
import { createI18n } from '../i18n/i18n'
import type { Services } from '../services/services'
import { createStores, type Stores } from '../stores/stores'

/** The first parameter of a workflow. */
export interface Dependencies extends Services, Stores {
    readonly i18n: I18n
}

export function createDependencies(services: Services): Dependencies {
    return { ...services, ...createStores(services), i18n: createI18n() }
}
