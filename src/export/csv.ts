import { BYTE_ORDER_MARK, unparse } from 'papaparse'
import type { ExportRow } from './exportRow'

/** papaparse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r\n]/

/** Excel needs the byte order mark to decode UTF-8. The result is bytes, because a native string may drop the mark. */
export function buildCsv(rows: readonly ExportRow[]): Uint8Array {
    const table = unparse([...rows], { escapeFormulae: FORMULA_PATTERN })
    return new TextEncoder().encode(`${BYTE_ORDER_MARK}${table}\r\n`)
}
