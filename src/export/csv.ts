import { BYTE_ORDER_MARK, unparse } from 'papaparse'
import type { ExportRow } from './exportRow'

/** papaparse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r\n]/

/** The byte order mark makes Excel decode the file as UTF-8. */
export function buildCsv(rows: readonly ExportRow[]): string {
    const table = unparse([...rows], { escapeFormulae: FORMULA_PATTERN })
    return `${BYTE_ORDER_MARK}${table}\r\n`
}
