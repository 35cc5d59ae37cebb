import { createStore } from 'zustand/vanilla'
import type { Database } from '../db/database'
import { deserializeValue, serializeValue } from '../db/format'
import { compareText } from '../domain/comparators'
import { ReportSchema, type Report } from '../domain/report'
import type { ReadonlyStore } from './persistedStore'

/** Each report has its own key, because one can list 2,000 photo ids. */
const KEY_PREFIX = 'report/'

interface ReportState {
    /** Newest first; `null` until `loadReports` resolves. */
    readonly reports: readonly Report[] | null
}

export interface ReportStore extends ReadonlyStore<ReportState> {
    /** Reads storage on the first call only. */
    readonly loadReports: () => Promise<readonly Report[]>
    /** Adds `report`, or replaces the one with the same id. */
    readonly saveReport: (report: Report) => Promise<void>
    readonly removeReport: (reportId: string) => Promise<void>
}

export function createReportStore({
    keyValueStorage,
    reportUnreadableKey,
}: Database): ReportStore {
    const { setState, ...store } = createStore<ReportState>(() => ({
        reports: null,
    }))
    const reportsById = new Map<string, Report>()
    // Shared by concurrent callers, so that a second read cannot overwrite a later change.
    let pendingLoad: Promise<readonly Report[]> | null = null

    function publishReports(): readonly Report[] {
        const reports = [...reportsById.values()].sort((first, second) =>
            compareText(second.createdAt, first.createdAt),
        )
        setState({ reports })
        return reports
    }

    async function readReport(key: string): Promise<void> {
        const report = deserializeValue(
            ReportSchema,
            (await keyValueStorage.getItem(key)) ?? '',
        )
        if (report) {
            reportsById.set(report.id, report)
        } else {
            reportUnreadableKey(key)
        }
    }

    async function readAllReports(): Promise<readonly Report[]> {
        const keys = await keyValueStorage.getAllKeys()
        await Promise.all(
            keys.filter((key) => key.startsWith(KEY_PREFIX)).map(readReport),
        )
        return publishReports()
    }

    async function loadReports(): Promise<readonly Report[]> {
        const { reports } = store.getState()
        if (reports) {
            return reports
        }
        pendingLoad ??= readAllReports().finally(() => {
            pendingLoad = null
        })
        return pendingLoad
    }

    async function saveReport(report: Report): Promise<void> {
        await loadReports()
        await keyValueStorage.setItem(
            KEY_PREFIX + report.id,
            serializeValue(report),
        )
        reportsById.set(report.id, report)
        publishReports()
    }

    async function removeReport(reportId: string): Promise<void> {
        await loadReports()
        await keyValueStorage.removeItem(KEY_PREFIX + reportId)
        reportsById.delete(reportId)
        publishReports()
    }

    return { ...store, loadReports, saveReport, removeReport }
}
